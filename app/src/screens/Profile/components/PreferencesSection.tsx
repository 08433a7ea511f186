import { getCurrencies } from '@sycee/domain/api/prices';
import Banknote from 'lucide-react-native/icons/banknote';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { Section } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { useApi } from '@/core/api/hooks';
import { authOf } from '@/core/auth/auth';
import { useServices, useSettings } from '@/core/services-context';
import { profileWords } from '@/locales/profile';
import { useWords } from '@/locales/use-words';
import type { Settings } from '@/stores/settings';
import { ChoiceRow } from './ChoiceRow';

const LANGUAGES = [
  { id: 'en', title: 'English' },
  { id: 'zh', title: '中文' },
] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function PreferencesSection() {
  const t = useWords(profileWords);
  const services = useServices();
  const chosen = useSettings((settings) => settings);
  const currencies = useApi(getCurrencies, undefined, { keep: true }).data?.map(
    ({ code, name, nameZh }) => ({
      id: code,
      title: code,
      subtitle: chosen.language === 'zh' ? nameZh : name,
      leading: <CoinLogo asset={code} symbol={code} />,
    }),
  );

  /** The server hears of it too, for the language of its mail and for the user's next phone. */
  function change(settings: Partial<Settings>) {
    services.settings.setState(settings);
    authOf(services).sync();
  }

  return (
    <Section title={t('preferences')}>
      <ChoiceRow
        icon={Banknote}
        title={t('currency')}
        options={currencies?.sort(
          (a, b) => Number(b.id === chosen.fiat) - Number(a.id === chosen.fiat),
        )}
        selected={chosen.fiat}
        onPick={(fiat) => change({ fiat })}
      />
      <ChoiceRow
        icon={Languages}
        title={t('language')}
        options={LANGUAGES}
        selected={chosen.language}
        onPick={(language) => change({ language })}
      />
      <ChoiceRow
        icon={SunMoon}
        title={t('theme')}
        options={THEMES.map((id) => ({ id, title: t(id) }))}
        selected={chosen.theme}
        onPick={(theme) => services.settings.setState({ theme })}
      />
    </Section>
  );
}
