import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useWords } from '@/locales/use-words';
import { Button } from '../Button';
import { IconDisc } from '../Icon';
import { ErrorNotice } from '../Notice';
import { Text } from '../Text';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  text: string;
  confirmLabel: string;
  /** Defaults to "Back". */
  cancelLabel?: string;
  danger?: boolean;
  /** The sheet waits for it, then closes or shows its refusal. */
  onConfirm(): unknown;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  cancelLabel,
  danger,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const t = useWords();
  const confirming = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => onClose(),
  });
  const footer = (
    <>
      <Button
        label={confirmLabel}
        kind={danger ? 'danger' : 'primary'}
        busy={confirming.isPending}
        onPress={confirming.mutate}
      />
      <Button label={cancelLabel ?? t('back')} kind="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet short title={title} onClose={onClose} footer={footer}>
      <ErrorNotice error={confirming.error} />
      <View className="grow items-center justify-center gap-3">
        <IconDisc of={danger ? TriangleAlert : Info} tone={danger ? 'down' : 'accent'} size={56} />
        <Text tone="muted" center className="max-w-full">
          {text}
        </Text>
      </View>
    </Sheet>
  );
}
