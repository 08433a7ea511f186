import { zodResolver } from '@hookform/resolvers/zod';
import {
  getStore,
  listWebhookEvents,
  removeWebhook,
  setWebhook,
  webhookSchema,
} from '@sycee/domain/api/merchant-store';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { FormField } from '@/components/fields';
import { CredentialSheet } from '@/components/merchant/CredentialSheet';
import { usePinPrompt } from '@/components/pin/PinPrompt';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { refresh, useAction } from '@/core/api/hooks';
import { useServices } from '@/core/services-context';
import { useTask } from '@/core/use-task';
import { merchantWords } from '@/locales/merchant';
import { useWords } from '@/locales/use-words';

export function WebhookForm({ savedUrl }: { savedUrl: string | null }) {
  const t = useWords(merchantWords);
  const { api, queryClient } = useServices();
  const { confirm } = usePinPrompt();
  const saving = useTask();
  const removal = useAction(removeWebhook, [getStore, listWebhookEvents]);
  const [secret, setSecret] = useState<string>();
  const [isConfirmingRemoval, setConfirmingRemoval] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(webhookSchema),
    values: { url: savedUrl ?? '' },
  });

  const submitForm = handleSubmit((body) =>
    saving.run(async () => {
      const reply = await confirm(body.url, () => api.call(setWebhook, { body }));
      setSecret(reply?.secret);
      await refresh(queryClient, [getStore]);
    }),
  );

  return (
    <>
      <FormField
        control={control}
        name="url"
        label={t('webhookUrl')}
        hint={t('webhookUrlHint')}
        invalid={t('webhookUrlInvalid')}
        error={saving.error}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <View className="flex-row gap-3">
        {savedUrl ? (
          <Button
            small
            className="flex-1"
            kind="secondary"
            label={t('turnOff')}
            onPress={() => setConfirmingRemoval(true)}
          />
        ) : null}
        <Button small className="flex-1" label={t('save')} needsConnection onPress={submitForm} />
      </View>
      {secret ? (
        <CredentialSheet kind="signingSecret" value={secret} onClose={() => setSecret(undefined)} />
      ) : null}
      {isConfirmingRemoval && (
        <ConfirmSheet
          danger
          title={t('webhook')}
          text={t('turnOffText')}
          confirmLabel={t('turnOff')}
          onConfirm={() => removal.mutateAsync({})}
          onClose={() => setConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
