import { useServices } from '@/core/services-context';
import { useNavigator } from './use-navigator';

/**
 * Follows a scanned code or an opened link. Text that no feature claims is a recipient: it goes to
 * `onRecipient`, or by default opens Send.
 */
export function useOpenLink(onRecipient?: (text: string) => void) {
  const { features } = useServices();
  const { go } = useNavigator();
  return (text: string) => {
    const claimed = features.map((feature) => feature.openLink?.(text.trim())).find(Boolean);
    if (claimed) go(...claimed);
    else if (onRecipient) onRecipient(text);
    else go('Send', { recipient: text });
  };
}
