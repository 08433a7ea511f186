import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTask } from '@/core/use-task';
import { pinWords } from '@/locales/pin';
import { useWords } from '@/locales/use-words';
import { PinPad } from './PinPad';

const isEasy = (pin: string) => /^(\d{1,3})\1+$/.test(pin) || '0123456789876543210'.includes(pin);

/** Asks for a new PIN twice, and shows a failure of `onChosen`. */
export function NewPin({ onChosen }: { onChosen(pin: string): Promise<unknown> }) {
  const t = useWords(pinWords);
  const saving = useTask();
  const [first, setFirst] = useState<string>();
  const [differed, setDiffered] = useState(false);

  async function take(pin: string) {
    setDiffered(first !== undefined && pin !== first);
    saving.clearError();
    if (first === undefined) return setFirst(pin);
    if (pin === first) await saving.run(() => onChosen(pin));
    setFirst(undefined);
  }

  const startAgain = {
    icon: RotateCcw,
    label: t('startAgain'),
    onPress: () => setFirst(undefined),
  };
  const step = first
    ? {
        title: t('repeatPin'),
        hint: t(isEasy(first) ? 'easyPin' : 'repeatPinHint'),
        extraKey: startAgain,
      }
    : { title: t('choosePin'), hint: t('choosePinHint') };
  return (
    <PinPad
      {...step}
      autoFocus
      busy={saving.busy}
      error={differed ? t('pinsDiffer') : saving.error}
      onPin={take}
    />
  );
}
