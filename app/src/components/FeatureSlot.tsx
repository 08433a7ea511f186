import { useServices } from '@/core/services-context';

type SlotName = 'Background' | 'HomeNotice' | 'ProfileRows' | 'ConsoleRows';

/** Renders the component that each feature registered for the slot `name`. */
export function FeatureSlot({ name }: { name: SlotName }) {
  const components = useServices().features.flatMap((feature) => feature[name] ?? []);
  // biome-ignore lint/suspicious/noArrayIndexKey: the feature list is constant
  return components.map((Component, index) => <Component key={index} />);
}
