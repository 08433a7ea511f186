import { getOtcFee } from '@sycee/domain/api/otc';
import { setOtcFee } from '@sycee/domain/api/otc-console';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormField } from '@/components/fields';
import { Sheet } from '@/components/sheet/Sheet';
import { useAction } from '@/core/api/hooks';
import { otcConsoleWords } from '@/locales/otc-console';
import { useWords } from '@/locales/use-words';

export function FeeSheet({ feePercent, onClose }: { feePercent: string; onClose(): void }) {
  const t = useWords(otcConsoleWords);
  const { control, handleSubmit } = useForm({ defaultValues: { feePercent } });
  const saveAction = useAction(setOtcFee, [getOtcFee]);
  const saveFee = handleSubmit((body) => saveAction.mutate({ body }, { onSuccess: onClose }));
  const footer = (
    <Button label={t('save')} needsConnection busy={saveAction.isPending} onPress={saveFee} />
  );
  return (
    <Sheet title={t('feeSetting')} onClose={onClose} footer={footer}>
      <FormField
        control={control}
        name="feePercent"
        label={t('advertiserFee')}
        hint={t('feeHint')}
        error={saveAction.error}
        inputMode="decimal"
        trailing="%"
      />
    </Sheet>
  );
}
