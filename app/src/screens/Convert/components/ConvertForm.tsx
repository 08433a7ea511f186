import { hasCode } from '@sycee/domain/errors';
import History from 'lucide-react-native/icons/history';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { Button, IconButton } from '@/components/Button';
import { Section } from '@/components/Card';
import { Freshness } from '@/components/Freshness';
import { ListRow } from '@/components/ListRow';
import { ErrorNotice, Notice } from '@/components/Notice';
import { RateLock } from '@/components/RateLock';
import { Screen } from '@/components/Screen';
import { amountOf } from '@/core/convert/describe-deal';
import type { Draft } from '@/core/convert/draft';
import { formatFiat } from '@/core/format/numbers';
import { convertWords } from '@/locales/convert';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { useConvert } from '../hooks/use-convert';
import type { Offer } from '../hooks/use-offer';
import { CashOutHint } from './CashOutHint';
import { ConvertCards } from './ConvertCards';
import { QuoteChange } from './QuoteChange';
import { QuoteDetails } from './QuoteDetails';

export interface ConvertFormProps {
  offer: Offer;
  initial: Draft;
  notice?: ReactNode;
  onConverted?(): void;
}

export function ConvertForm({ offer, initial, notice, onConverted }: ConvertFormProps) {
  const t = useWords(convertWords);
  const { go, replace } = useNavigator();
  const model = useConvert(initial, (id) => {
    replace('ConversionReceipt', { id });
    onConverted?.();
  });
  const { draft, locked, accepting, problem, terms } = model;
  const { quote, replaced } = locked;
  const sells = draft.side === 'sell';
  const lacksCoins =
    offer.balanceOf(draft.asset.id) === '0' || hasCode(problem, 'insufficient_funds');
  const higherLimit = hasCode(problem, 'convert_limit_reached') && terms?.verifiedLimit;

  function label(): string {
    if (accepting.unsettled) return t('checking');
    if (model.empty) return t('enterAmount');
    return quote ? t('convertTo', { amount: amountOf(quote, 'receive') }) : t('convert');
  }

  // Whatever changes the meaning of the button stays beside it, where it cannot be scrolled away.
  const footer = (
    <>
      {accepting.unsettled && <Notice tone="warn">{t('unsettled')}</Notice>}
      {!problem && <ErrorNotice error={accepting.refusal} />}
      {quote && replaced && locked.msLeft > 0 && <QuoteChange before={replaced} after={quote} />}
      <Button
        needsConnection
        label={label()}
        disabled={!locked.acceptable || accepting.busy}
        onPress={model.confirmConversion}
      />
    </>
  );
  return (
    <Screen
      title={t('convert')}
      actions={<IconButton icon={History} label={t('history')} onPress={() => go('Conversions')} />}
      footer={footer}
    >
      <Freshness pricesAsOf={model.pricesAsOf} />
      {notice}
      <ConvertCards offer={offer} model={model} />
      {higherLimit ? (
        <Notice action={{ label: t('verify'), onPress: () => go('Kyc') }}>
          {t('raiseLimit', { limit: formatFiat(higherLimit, draft.fiat.id) })}
        </Notice>
      ) : null}
      {sells && lacksCoins && !notice && (
        <Section>
          <ListRow
            icon={Wallet}
            title={t('fromWallet')}
            subtitle={t('fromWalletHint')}
            onPress={() => go('ConvertFromWallet')}
          />
        </Section>
      )}
      <QuoteDetails model={model} />
      {(quote || locked.loading) && <RateLock {...locked} />}
      {sells && <CashOutHint currency={draft.fiat.id} />}
    </Screen>
  );
}
