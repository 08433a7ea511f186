import ExternalLink from 'lucide-react-native/icons/external-link';
import { IconButton } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useServices } from '@/core/services-context';
import { activityWords } from '@/locales/activity';
import { useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';

export function ExplorerScreen({ params: { url } }: ScreenProps<'Explorer'>) {
  const t = useWords(activityWords);
  const { device } = useServices();
  const actions = (
    <IconButton
      icon={ExternalLink}
      label={t('openInBrowser')}
      onPress={() => device.openUrl(url)}
    />
  );
  return (
    <Screen title={t('explorer')} actions={actions} scroll={false}>
      <device.WebView url={url} />
    </Screen>
  );
}
