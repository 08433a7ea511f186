import { useMutation } from '@tanstack/react-query';
import { useWords } from '@/locales/use-words';
import { Button } from '../Button';
import { ErrorNotice } from '../Notice';
import { Text } from '../Text';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  text: string;
  confirmLabel: string;
  danger?: boolean;
  /** The sheet waits for it, then closes or shows its refusal. */
  onConfirm(): unknown;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  text,
  confirmLabel,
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
      <Button label={t('back')} kind="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet short title={title} onClose={onClose} footer={footer}>
      <ErrorNotice error={confirming.error} />
      <Text tone="muted" center>
        {text}
      </Text>
    </Sheet>
  );
}
