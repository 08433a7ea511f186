import * as custody from '@sycee/domain/api/custody-console';
import { useForm } from 'react-hook-form';
import { CopyCard } from '@/components/CopyCard';
import { AccountRow } from '@/components/console/AccountRow';
import { DecisionSheet } from '@/components/console/DecisionSheet';
import { FormField } from '@/components/fields';
import { Hero } from '@/components/Hero';
import { Notice } from '@/components/Notice';
import { groupAddress, shortAddress } from '@/core/format/addresses';
import { formatAmount } from '@/core/format/numbers';
import { useServices } from '@/core/services-context';
import { consoleWords } from '@/locales/console';
import { custodyWords } from '@/locales/custody-console';
import { useWords } from '@/locales/use-words';

interface IncidentSheetProps {
  incident: custody.Incident;
  /** Where and when. */
  caption: string;
  onClose(): void;
}

export function IncidentSheet({ incident, caption, onClose }: IncidentSheetProps) {
  const { id, kind, amount, symbol, txHash, address, account } = incident;
  const t = useWords(custodyWords);
  const { api } = useServices();
  const { control, getValues } = useForm({ defaultValues: { chargeTo: '' } });
  const isLoss = amount !== '0';
  return (
    <DecisionSheet
      title={t(kind)}
      partyIds={account ? [account.id] : []}
      approve={{ label: t('closeIncident'), needsNote: true }}
      reject={false}
      noteHint={useWords(consoleWords)('noteForLog')}
      onDecide={({ note }) => {
        const body = { note, chargeTo: getValues('chargeTo').trim(), amount };
        return api.call(custody.closeIncident, { params: { id }, body });
      }}
      refreshes={[custody.listIncidents, custody.listAssetBooks, custody.getAssetHoldings]}
      onClose={onClose}
    >
      <Hero
        figure={isLoss ? `${formatAmount(amount)} ${symbol}` : (symbol ?? t('everyAsset'))}
        caption={caption}
      />
      <Notice tone="warn">{t(`${kind}Text`)}</Notice>
      {isLoss ? (
        <FormField
          control={control}
          name="chargeTo"
          label={t('chargeTo')}
          hint={t('chargeHint')}
          inputMode="numeric"
          maxLength={20}
        />
      ) : (
        symbol && <Notice>{t('nothingMissing')}</Notice>
      )}
      {account && <AccountRow account={account} onLeave={onClose} />}
      {txHash && <CopyCard label={t('transaction')} value={txHash} shown={shortAddress(txHash)} />}
      {address && <CopyCard label={t('address')} value={address} shown={groupAddress(address)} />}
    </DecisionSheet>
  );
}
