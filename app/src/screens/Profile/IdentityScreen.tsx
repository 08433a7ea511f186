import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Button } from '@/components/Button';
import { IconDisc } from '@/components/Icon';
import { ErrorNotice, Notice } from '@/components/Notice';
import { usePinPrompt } from '@/components/pin/PinPrompt';
import { StepScreen } from '@/components/StepScreen';
import { useMe } from '@/core/api/hooks';
import { sendIdentityProof } from '@/core/auth/identity';
import { useServices } from '@/core/services-context';
import { useTask } from '@/core/use-task';
import { profileWords } from '@/locales/profile';
import { useDates, useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { useStanding } from './hooks/use-standing';

export function IdentityScreen() {
  const t = useWords(profileWords);
  const dates = useDates();
  const services = useServices();
  const me = useMe();
  const { go, back } = useNavigator();
  const { confirm } = usePinPrompt();
  const { waitsUntil, lacksIdentity } = useStanding();
  const replacing = useTask();
  const heading = { onBack: back, title: t('identityTitle'), lead: t('identityLead') };

  if (!lacksIdentity) {
    return (
      <StepScreen
        {...heading}
        picture={<IconDisc of={ShieldCheck} size={96} />}
        footer={<Button label={t('done')} onPress={back} />}
      >
        {waitsUntil ? (
          <Notice>{t('waitingNotice', { time: dates.formatTimestamp(waitsUntil) })}</Notice>
        ) : (
          <Notice tone="up">{t('identityHeld')}</Notice>
        )}
      </StepScreen>
    );
  }

  const replace = () =>
    confirm(
      t('replaceIdentity'),
      async () => me && sendIdentityProof(services, me, { replace: true }),
    );
  const footer = (
    <>
      <ErrorNotice error={replacing.error} />
      <Button label={t('importFirst')} onPress={() => go('ImportWallet')} />
      {!waitsUntil && (
        <Button
          kind="secondary"
          label={t('replaceIdentity')}
          needsConnection
          onPress={() => replacing.run(replace)}
        />
      )}
    </>
  );
  return (
    <StepScreen
      {...heading}
      picture={<IconDisc of={ShieldAlert} tone="warn" size={96} />}
      footer={footer}
    >
      <Notice>
        {waitsUntil
          ? t('identityWaiting', { time: dates.formatTimestamp(waitsUntil) })
          : t('identityMissing')}
      </Notice>
      {!waitsUntil && <Notice tone="warn">{t('replaceWarning')}</Notice>}
    </StepScreen>
  );
}
