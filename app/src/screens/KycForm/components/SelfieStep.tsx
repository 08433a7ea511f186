import { PHOTO_SIDE } from '@sycee/domain/api/files';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorNotice } from '@/components/Notice';
import { type StepProps, StepScreen } from '@/components/StepScreen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/Text';
import { useServices } from '@/core/services-context';
import type { SelfieCamera } from '@/device/camera';
import { kycWords } from '@/locales/kyc';
import { useWords } from '@/locales/use-words';
import type { KycForm } from '../hooks/use-kyc-form';

function CameraDenied({ onRetry, ...step }: StepProps & { onRetry(): void }) {
  const t = useWords(kycWords);
  const { device } = useServices();
  const footer = (
    <>
      <Button label={t('openSettings')} onPress={() => device.openSettings()} />
      <Button kind="secondary" label={t('retry')} onPress={onRetry} />
    </>
  );
  return (
    <StepScreen {...step} footer={footer}>
      <EmptyState icon={CameraOff} tone="warn" text={t('cameraNeeded')} />
      <Card role="list">
        {([1, 2, 3] as const).map((number) => (
          <View key={number} role="listitem" className="flex-row gap-3">
            <Text weight="semibold" tone="accent" tabular>
              {number}
            </Text>
            <Text className="flex-1">{t(`cameraStep${number}`)}</Text>
          </View>
        ))}
      </Card>
    </StepScreen>
  );
}

export function SelfieStep({ form, ...step }: StepProps & { form: KycForm }) {
  const t = useWords(kycWords);
  const { camera } = useServices().device;
  const view = useRef<SelfieCamera>(null);
  const [allowed, setAllowed] = useState<boolean>();
  const ask = useCallback(() => void camera.requestPermission().then(setAllowed), [camera]);
  useEffect(ask, [ask]);
  if (allowed === false) return <CameraDenied {...step} onRetry={ask} />;

  const { selfie } = form.photos;
  const footer = selfie.file ? (
    <>
      <Button label={t('submit')} needsConnection busy={form.sending.busy} onPress={form.submit} />
      <Button
        kind="secondary"
        label={t('retake')}
        disabled={form.sending.busy}
        onPress={selfie.discard}
      />
    </>
  ) : (
    <Button
      icon={Camera}
      label={t('capture')}
      needsConnection
      disabled={!allowed}
      busy={selfie.busy}
      onPress={() => selfie.takeFrom(() => view.current?.capture({ maxSide: PHOTO_SIDE }))}
    />
  );
  return (
    <StepScreen {...step} title={t('selfieTitle')} lead={t('selfieLead')} footer={footer}>
      <ErrorNotice error={selfie.error ?? form.sending.error} />
      <View className="aspect-square w-4/5 self-center overflow-hidden rounded-full border-4 border-accent bg-black">
        {selfie.uri ? (
          <Image
            aria-label={t('selfiePhoto')}
            source={{ uri: selfie.uri }}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          allowed && <camera.SelfieView ref={view} />
        )}
      </View>
    </StepScreen>
  );
}
