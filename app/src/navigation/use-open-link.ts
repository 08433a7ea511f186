import { useServices } from '@/core/services-context';
import { useNavigator } from './use-navigator';

/** Follows a scanned code or an opened link. What no feature claims is taken for a recipient. */
export function useOpenLink() {
  const { features } = useServices();
  const { go } = useNavigator();
  return (text: string) => {
    const claimed = features.map((feature) => feature.openLink?.(text.trim())).find(Boolean);
    if (claimed) go(...claimed);
    else go('Send', { recipient: text });
  };
}
