import { Button } from '@/components/Button';
import { CoinLogo } from '@/components/CoinLogo';
import { Freshness } from '@/components/Freshness';
import { Hero } from '@/components/Hero';
import { Badge, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/states';
import type { MoveOver } from '@/core/convert/convert-store';
import { type MoveProgress, useMoveProgress } from '@/core/convert/use-move-over';
import { formatMoney } from '@/core/format/numbers';
import { convertWords } from '@/locales/convert';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { ConvertScreen } from '@/screens/Convert/ConvertScreen';
import { Steps } from './Steps';

const WAITS = { confirmations: 'canLeave', minimum: 'underMinimum', review: 'underReview' } as const;

function Waiting({ sent, deposit }: MoveProgress) {
  const t = useWords(convertWords);
  const failed = sent.status === 'failed';
  const waitsFor = deposit?.waitsFor ?? 'confirmations';
  return (
    <>
      <Hero
        picture={<CoinLogo asset={sent.token.asset} symbol={sent.symbol} chain={sent.chain} size={72} />}
        figure={formatMoney(sent.amount, sent)}
      >
        <Badge label={t(failed ? 'notMoved' : 'onItsWay')} tone={failed ? 'down' : 'warn'} />
      </Hero>
      <Steps sent={sent} deposit={deposit} />
      {failed ? (
        <Notice tone="down">{t('moveFailed')}</Notice>
      ) : (
        <Notice tone={waitsFor === 'confirmations' ? 'accent' : 'warn'}>{t(WAITS[waitsFor])}</Notice>
      )}
    </>
  );
}

export function FollowMove({ move, onForget }: { move: MoveOver; onForget(): void }) {
  const t = useWords(convertWords);
  const { go, back } = useNavigator();
  const progress = useMoveProgress(move);
  const credited = progress.data?.credited;

  if (credited) {
    const keep = () => {
      back();
      onForget();
    };
    const notice = (
      <Notice tone="up" action={{ label: t('notNow'), onPress: keep }}>
        {t('readyNotice', { amount: formatMoney(credited.amount, credited) })}
      </Notice>
    );
    const params = { asset: credited.tokenId, amount: credited.amount };
    return <ConvertScreen params={params} notice={notice} onConverted={onForget} />;
  }

  const footer = (
    <>
      <Button
        kind="secondary"
        label={t('viewTransfer')}
        onPress={() => go('Transaction', { id: move.id, accountId: move.accountId })}
      />
      <Button small kind="plain" label={t('moveOther')} onPress={onForget} />
    </>
  );
  return (
    <Screen title={t('toCash')} footer={footer}>
      <Freshness />
      <Loaded from={progress}>{(data) => <Waiting {...data} />}</Loaded>
    </Screen>
  );
}
