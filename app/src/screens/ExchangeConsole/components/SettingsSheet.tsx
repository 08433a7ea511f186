import type { Endpoint, InputOf } from '@sycee/domain/api/endpoint';
import { getExchangeTerms } from '@sycee/domain/api/exchange';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { Sheet, type SheetLayout } from '@/components/sheet/Sheet';
import { useSay } from '@/components/Toasts';
import { useAction } from '@/core/api/hooks';
import { exchangeConsoleWords } from '@/locales/exchange-console';
import { useWords } from '@/locales/use-words';

interface SettingsSheetProps<E extends Endpoint>
  extends Pick<SheetLayout, 'title' | 'onClose' | 'children'> {
  endpoint: E;
  /** Validates the form and, if it is valid, calls `save` with the request. */
  onSubmit(save: (input: InputOf<E>) => void): unknown;
}

export function SettingsSheet<E extends Endpoint>({
  endpoint,
  onSubmit,
  ...sheet
}: SettingsSheetProps<E>) {
  const t = useWords(exchangeConsoleWords);
  const showToast = useSay();
  const { mutate, isPending, error } = useAction(endpoint, [getExchangeTerms]);
  const saveSettings = (input: InputOf<E>) =>
    mutate(input, {
      onSuccess() {
        sheet.onClose();
        showToast(t('saved'));
      },
    });
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        needsConnection
        label={t('save')}
        busy={isPending}
        onPress={() => onSubmit(saveSettings)}
      />
    </>
  );
  return <Sheet {...sheet} footer={footer} />;
}
