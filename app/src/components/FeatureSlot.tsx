import { useServices } from '@/core/services-context';

type SlotName = 'Background' | 'HomeNotice' | 'ProfileRows' | 'ConsoleRows';

/** Draws what every feature has registered for one place. */
export function FeatureSlot({ name }: { name: SlotName }) {
  const parts = useServices().features.flatMap((feature) => feature[name] ?? []);
  return parts.map((Part, index) => <Part key={index} />);
}
