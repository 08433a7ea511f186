import Wallet from 'lucide-react-native/icons/wallet';
import { Button } from '@/components/Button';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { StepScreen } from '@/components/StepScreen';
import { PassphraseField } from '@/components/secrets/PassphraseField';
import { QuizFields } from '@/components/secrets/QuizFields';
import { SecretField } from '@/components/secrets/SecretField';
import { EmptyState } from '@/components/states';
import { KEY_ENDING_LENGTH } from '@/core/accounts/backup-quiz';
import { vaultError } from '@/core/vault/errors';
import { accountWords } from '@/locales/accounts';
import { useLanguage, useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';
import { useRemoveAccount } from './hooks/use-remove-account';

function BackupCheck({ wallet, answers, answer }: ReturnType<typeof useRemoveAccount>) {
  const t = useWords(accountWords);
  if (wallet.kind === 'key') {
    return (
      <SecretField
        label={t('keyEnding', { length: KEY_ENDING_LENGTH })}
        value={answers.keyEnding}
        onChangeText={(keyEnding) => answer({ keyEnding })}
      />
    );
  }
  return (
    <>
      <QuizFields
        positions={answers.positions}
        words={answers.words}
        onChange={(words) => answer({ words })}
      />
      {wallet.hasPassphrase && (
        <PassphraseField
          value={answers.passphrase}
          onChange={(passphrase) => answer({ passphrase })}
        />
      )}
    </>
  );
}

export function RemoveAccountScreen({ params }: ScreenProps<'RemoveAccount'>) {
  const t = useWords(accountWords);
  const language = useLanguage();
  const { back, replace } = useNavigator();
  const removal = useRemoveAccount(params.accountId);
  const { name, wallet, heir = '', losesSecret, removing } = removal;

  if (losesSecret && !heir) {
    return (
      <Screen title={t('remove')}>
        <EmptyState
          icon={Wallet}
          text={vaultError('last_account').messageIn(language)}
          action={{ label: t('newPhrase'), onPress: () => replace('NewWallet') }}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <ErrorNotice error={removing.error} />
      <Button kind="danger" label={t('remove')} needsConnection onPress={removal.remove} />
    </>
  );
  return (
    <StepScreen
      onBack={back}
      title={t('removeTitle')}
      lead={t(losesSecret ? `${wallet.kind}Lead` : 'siblingLead', { name })}
      footer={footer}
    >
      {removal.losesIdentity && <Notice tone="warn">{t('losesIdentity', { heir })}</Notice>}
      {removal.losesReset && <Notice>{t('losesReset', { heir })}</Notice>}
      {losesSecret && <BackupCheck {...removal} />}
    </StepScreen>
  );
}
