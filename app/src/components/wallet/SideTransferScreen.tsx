import { formatMoney } from '@/core/format/numbers';
import {
  type SideTransfer,
  type SideTransferProgress,
  useSideTransfer,
} from '@/core/wallet/use-side-transfer';
import { sideTransferWords } from '@/locales/side-transfer';
import { useDates, useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import type { Side } from '@/stores/settings';
import { Button } from '../Button';
import { CoinLogo } from '../CoinLogo';
import { Freshness } from '../Freshness';
import { Hero } from '../Hero';
import { Badge, Notice } from '../Notice';
import { Screen } from '../Screen';
import { Loaded } from '../states';
import { Timeline } from '../Timeline';

const WAIT_NOTICES = {
  confirmations: 'canLeave',
  minimum: 'underMinimum',
  review: 'underReview',
} as const;

interface StepsProps {
  from: Side;
  /** Names what follows the transfer. */
  finalStep: string;
  /** Undefined before the transfer is sent. */
  progress?: SideTransferProgress;
}

export function SideTransferSteps({ from, finalStep, progress }: StepsProps) {
  const t = useWords(sideTransferWords);
  const dates = useDates();
  const { sent, confirmations } = progress ?? {};
  const sentState = sent?.status === 'failed' ? 'failed' : 'done';
  const isConfirmed = confirmations && confirmations.seen >= confirmations.needed;
  return (
    <Timeline
      steps={[
        {
          label: t(from === 'self' ? 'toCustodial' : 'toSelfCustody'),
          state: sent ? sentState : 'waiting',
          note: sent && dates.brief(sent.createdAt),
        },
        {
          label: t('confirmations'),
          state: isConfirmed ? 'done' : 'waiting',
          note: confirmations ? t('seenOf', confirmations) : undefined,
        },
        { label: finalStep, state: 'waiting' },
      ]}
    />
  );
}

function TransferStatus(props: Required<StepsProps>) {
  const t = useWords(sideTransferWords);
  const { sent, assetId, waitsFor } = props.progress;
  const hasFailed = sent.status === 'failed';
  return (
    <>
      <Hero
        picture={
          <CoinLogo
            asset={assetId}
            symbol={sent.symbol}
            chain={sent.chain ?? undefined}
            size={72}
          />
        }
        figure={formatMoney(sent.amount, sent)}
      >
        <Badge label={t(hasFailed ? 'failed' : 'pending')} tone={hasFailed ? 'down' : 'warn'} />
      </Hero>
      <SideTransferSteps {...props} />
      {hasFailed ? (
        <Notice tone="down">{t('failureNotice')}</Notice>
      ) : (
        <Notice tone={waitsFor === 'confirmations' ? 'accent' : 'warn'}>
          {t(WAIT_NOTICES[waitsFor])}
        </Notice>
      )}
    </>
  );
}

interface SideTransferScreenProps {
  title: string;
  transfer: SideTransfer;
  finalStep: string;
  /** Stops tracking the transfer, which itself continues. */
  dismissAction: { label: string; onPress(): void };
}

/** The waiting state of a flow that moves funds to the other side of the wallet to use them. */
export function SideTransferScreen({
  title,
  transfer,
  finalStep,
  dismissAction,
}: SideTransferScreenProps) {
  const t = useWords(sideTransferWords);
  const { go } = useNavigator();
  const { from, id, accountId } = transfer;
  const footer = (
    <>
      <Button
        kind="secondary"
        label={t('viewTransfer')}
        onPress={() => go('Transaction', from === 'self' ? { id, accountId } : { id })}
      />
      <Button small kind="plain" {...dismissAction} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Freshness />
      <Loaded from={useSideTransfer(transfer)}>
        {(progress) => <TransferStatus from={from} finalStep={finalStep} progress={progress} />}
      </Loaded>
    </Screen>
  );
}
