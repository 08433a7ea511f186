import { Button } from '@/components/Button';
import { useMe } from '@/core/api/hooks';
import { cashOutWords } from '@/locales/cashout';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

/** Leads to KYC first, since a bank account is held in the verified name. */
export function AddAccountButton({ currency }: { currency?: string }) {
  const t = useWords(cashOutWords);
  const { go } = useNavigator();
  const status = useMe()?.kycStatus;
  return status === 'approved' ? (
    <Button
      label={t('addAccount')}
      needsConnection
      onPress={() => go('AddBankAccount', { currency })}
    />
  ) : (
    <Button
      label={t(status === 'pending' ? 'seeKyc' : 'verify')}
      disabled={!status}
      onPress={() => go('Kyc')}
    />
  );
}
