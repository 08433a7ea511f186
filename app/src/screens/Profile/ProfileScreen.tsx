import { Section } from '@/components/Card';
import { FeatureSlot } from '@/components/FeatureSlot';
import { TabScreen } from '@/components/Screen';
import { profileWords } from '@/locales/profile';
import { useWords } from '@/locales/use-words';
import { PreferencesSection } from './components/PreferencesSection';
import { ProfileHeader } from './components/ProfileHeader';
import { SecuritySection } from './components/SecuritySection';
import { SignInNotices } from './components/SignInNotices';
import { SignInSection } from './components/SignInSection';

export function ProfileScreen() {
  const t = useWords(profileWords);
  return (
    <TabScreen title={t('profile')}>
      <SignInNotices />
      <ProfileHeader />
      <Section>
        <FeatureSlot name="ProfileRows" />
      </Section>
      <SecuritySection />
      <PreferencesSection />
      <SignInSection />
    </TabScreen>
  );
}
