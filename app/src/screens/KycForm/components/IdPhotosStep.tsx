import { MAX_IMAGE_BYTES, PHOTO_SIDE } from '@sycee/domain/api/files';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/fields';
import { IconDisc } from '@/components/Icon';
import { Badge, Notice } from '@/components/Notice';
import { type StepProps, StepScreen } from '@/components/StepScreen';
import { PickerSheet } from '@/components/sheet/PickerSheet';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useServices } from '@/core/services-context';
import { kycWords } from '@/locales/kyc';
import { useWords } from '@/locales/use-words';
import { useColors } from '@/theme/ThemeProvider';
import { useScreenSize } from '@/theme/use-screen-size';
import type { KycForm } from '../hooks/use-kyc-form';
import type { KycPhoto } from '../hooks/use-photo';

const SOURCES = [
  { id: 'camera', icon: Camera },
  { id: 'library', icon: Images },
  { id: 'files', icon: Folder },
] as const;

function PhotoField({ photo }: { photo: KycPhoto }) {
  const t = useWords(kycWords);
  const { accent } = useColors();
  const { pickers } = useServices().device;
  const [choosing, setChoosing] = useState(false);
  const { file, uri, busy } = photo;
  const height = useScreenSize().isShort ? 'h-32' : 'h-40';
  const label = t(`${photo.kind}Photo`);

  return (
    <FieldFrame label={label} error={photo.error}>
      <Tap
        aria-label={`${label}: ${t(file ? 'change' : 'addPhoto')}`}
        aria-busy={busy}
        disabled={busy}
        onPress={() => setChoosing(true)}
        className={`${height} items-center justify-center gap-2 overflow-hidden rounded-2xl border bg-card px-4 ${photo.error ? 'border-down' : 'border-line'}`}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={accent} />
        ) : (
          <IconDisc of={file ? CircleCheck : Camera} />
        )}
        {!file && !busy && (
          <Text weight="medium" tone="accent">
            {t('addPhoto')}
          </Text>
        )}
        {uri && !busy ? (
          <>
            <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
            <View className="absolute right-2 bottom-2 rounded-lg bg-card">
              <Badge tone="accent" label={t('change')} />
            </View>
          </>
        ) : null}
      </Tap>
      {choosing && (
        <PickerSheet
          title={label}
          options={SOURCES.map((source) => ({ ...source, title: t(source.id) }))}
          onClose={() => setChoosing(false)}
          onPick={(source) =>
            photo.takeFrom(() =>
              source === 'files'
                ? pickers.document({ kind: 'any', maxBytes: MAX_IMAGE_BYTES })
                : pickers.photo({ source, maxSide: PHOTO_SIDE }),
            )
          }
        />
      )}
    </FieldFrame>
  );
}

export function IdPhotosStep({ form, ...step }: StepProps & { form: KycForm }) {
  const t = useWords(kycWords);
  const sides = [form.photos.front, form.photos.back];
  const ready = sides.every(({ file, busy }) => file && !busy);
  return (
    <StepScreen
      {...step}
      title={t('photosTitle')}
      lead={t('photosLead')}
      footer={<Button label={t('continue')} disabled={!ready} onPress={() => form.setStep(3)} />}
    >
      {form.details.getValues('idType') === 'passport' && <Notice>{t('passportSides')}</Notice>}
      {sides.map((photo) => (
        <PhotoField key={photo.kind} photo={photo} />
      ))}
    </StepScreen>
  );
}
