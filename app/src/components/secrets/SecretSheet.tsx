import type { Secret } from '@sycee/domain/keys/secret';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { View } from 'react-native';
import { groupAddress } from '@/core/format/addresses';
import { useServices } from '@/core/services-context';
import { copiedSecretSeconds } from '@/device/system';
import { secretWords } from '@/locales/secrets';
import { useWords } from '@/locales/use-words';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Sheet } from '../sheet/Sheet';
import { Text } from '../Text';
import { useSay } from '../Toasts';
import { useScreenGuard } from './use-screen-guard';
import { WordGrid } from './WordGrid';

function SecretCard({ label, text }: { label: string; text: string }) {
  return (
    <Card role="group" aria-label={label}>
      <Text size="label" tone="muted">
        {label}
      </Text>
      <Text size="button" weight="medium">
        {text}
      </Text>
    </Card>
  );
}

export function SecretSheet({ secret, onClose }: { secret: Secret; onClose(): void }) {
  const t = useWords(secretWords);
  const { clipboard } = useServices().device;
  const say = useSay();
  useScreenGuard();

  async function copy() {
    await clipboard.writeSecret(secret.kind === 'phrase' ? secret.phrase : secret.key);
    say(t('copiedBriefly', { seconds: copiedSecretSeconds }));
  }

  const footer = (
    <View className="flex-row gap-3">
      <Button className="flex-1" kind="secondary" label={t('copy')} onPress={copy} />
      <Button className="flex-1" label={t('done')} onPress={onClose} />
    </View>
  );
  return (
    <Sheet title={t(secret.kind)} onClose={onClose} footer={footer}>
      <Notice tone="warn" icon={ShieldAlert}>
        {t(`${secret.kind}Warning`)}
      </Notice>
      {secret.kind === 'key' ? (
        <SecretCard label={t('key')} text={groupAddress(secret.key)} />
      ) : (
        <WordGrid phrase={secret.phrase} />
      )}
      {secret.kind === 'phrase' && secret.passphrase !== '' && (
        <SecretCard label={t('passphrase')} text={secret.passphrase} />
      )}
    </Sheet>
  );
}
