import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { Section } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { authOf } from '@/core/auth/auth';
import { useServices } from '@/core/services-context';
import { profileWords } from '@/locales/profile';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

export function SignInSection() {
  const t = useWords(profileWords);
  const { go } = useNavigator();
  const { signOut } = authOf(useServices());
  const [leaving, setLeaving] = useState(false);
  return (
    <Section title={t('signInSection')}>
      <ListRow icon={Mail} title={t('changeEmail')} onPress={() => go('ChangeEmail')} />
      <ListRow icon={Smartphone} title={t('sessions')} onPress={() => go('Sessions')} />
      <ListRow icon={LogOut} tone="down" title={t('signOut')} onPress={() => setLeaving(true)} />
      {leaving && (
        <ConfirmSheet
          danger
          title={t('signOut')}
          text={t('signOutText')}
          confirmLabel={t('signOut')}
          onConfirm={signOut}
          onClose={() => setLeaving(false)}
        />
      )}
    </Section>
  );
}
