import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { ListRow } from '@/components/ListRow';
import { type PickerOption, PickerSheet } from '@/components/sheet/PickerSheet';

interface ChoiceRowProps<Id extends string> {
  icon: LucideIcon;
  title: string;
  options: readonly PickerOption<Id>[] | undefined;
  selected: Id;
  onPick(id: Id): void;
}

/** A setting that shows its value and opens a picker. */
export function ChoiceRow<Id extends string>({ icon, ...picker }: ChoiceRowProps<Id>) {
  const [picking, setPicking] = useState(false);
  const value = picker.options?.find(({ id }) => id === picker.selected)?.title ?? picker.selected;
  return (
    <>
      <ListRow icon={icon} title={picker.title} value={value} onPress={() => setPicking(true)} />
      {picking && <PickerSheet {...picker} onClose={() => setPicking(false)} />}
    </>
  );
}
