import { maskedNumber } from '@sycee/domain/cashout/bank-details';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { AmountCard } from '@/components/AmountCards';
import { Card, Detail } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { SelectField } from '@/components/fields';
import { Icon } from '@/components/Icon';
import { ErrorNotice, Notice } from '@/components/Notice';
import { PickerSheet } from '@/components/sheet/PickerSheet';
import { Loaded } from '@/components/states';
import { formatFiat } from '@/core/format/numbers';
import { cashOutWords } from '@/locales/cashout';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import type { CashOutForm } from '../hooks/use-cash-out';
import { useFeeText } from '../hooks/use-fee-text';
import { CashCurrencySheet } from './CashCurrencySheet';

const NEW_ACCOUNT = 'new';

export function CashOutFields({ form }: { form: CashOutForm }) {
  const t = useWords(cashOutWords);
  const feeText = useFeeText();
  const { go } = useNavigator();
  const [picking, setPicking] = useState<'currency' | 'account'>();
  const { currency, account, accounts = [], kycStatus } = form;
  const { code } = currency;

  function pickAccount(id: string) {
    // An id that is not saved stands for the newest account, which the one being added will be.
    form.pickAccount(id);
    if (id === NEW_ACCOUNT) go('AddBankAccount', { currency: code });
  }

  return (
    <>
      <ErrorNotice error={form.error} />
      <AmountCard
        label={t('youCashOut')}
        note={t('available', { amount: formatFiat(currency.balanceOf(code), code) })}
        amount={form.amount}
        onChangeAmount={form.setAmount}
        onShare={form.hasCash ? form.takeShare : undefined}
        error={form.amountError}
        token={{
          label: code,
          picks: t('currency'),
          logo: <CoinLogo asset={code} symbol={code} size={28} />,
          onPress: () => setPicking('currency'),
        }}
      />
      {!form.hasCash && (
        <Notice action={{ label: t('convert'), onPress: () => go('Convert', { fiat: code }) }}>
          {t('noCash', { currency: code })}
        </Notice>
      )}
      {kycStatus && kycStatus !== 'approved' && (
        <Notice tone="warn">{t(kycStatus === 'pending' ? 'kycPending' : 'needsKyc')}</Notice>
      )}
      {account && (
        <SelectField
          label={t('to')}
          leading={<Icon of={Landmark} tone="accent" />}
          value={maskedNumber(account.details)}
          onPress={() => setPicking('account')}
        />
      )}
      <Loaded from={form.terms}>
        {(terms) => (
          <Card>
            <Detail label={t('minimum')} value={formatFiat(terms.minimum, code)} />
            <Detail label={t('fee')} value={feeText(terms)} />
            <Detail label={t('arrives')} value={t('days', { count: terms.businessDays })} />
            {form.payout ? (
              <Detail label={t('bankGets')} value={formatFiat(form.payout, code)} tone="accent" />
            ) : null}
          </Card>
        )}
      </Loaded>
      {picking === 'currency' && (
        <CashCurrencySheet currency={currency} onClose={() => setPicking(undefined)} />
      )}
      {picking === 'account' && (
        <PickerSheet
          title={t('bankAccounts')}
          options={[
            ...accounts.map(({ id, details, holder }) => ({
              id,
              icon: Landmark,
              title: maskedNumber(details),
              subtitle: holder,
            })),
            { id: NEW_ACCOUNT, icon: Plus, title: t('addAccount') },
          ]}
          selected={account?.id}
          onPick={pickAccount}
          onClose={() => setPicking(undefined)}
        />
      )}
    </>
  );
}
