import { MAX_APPEAL_IMAGES } from '@sycee/domain/api/otc-appeals';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { Image, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { FieldFrame } from '@/components/fields';
import { ListRow } from '@/components/ListRow';
import { useFileUri } from '@/core/use-file-uri';
import type { DeviceFile } from '@/device/media';
import { otcOrderWords } from '@/locales/otc-order';
import { useWords } from '@/locales/use-words';
import type { AppealImages } from '../hooks/use-appeal-images';

function Thumbnail({ file }: { file: DeviceFile }) {
  const uri = useFileUri(file);
  return (
    <View aria-hidden className="h-12 w-12 overflow-hidden rounded-lg bg-well">
      {uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

export function ImagesField({ images }: { images: AppealImages }) {
  const t = useWords(otcOrderWords);
  return (
    <FieldFrame label={t('images')} error={images.error}>
      {images.uploads.map(({ id, file }, index) => (
        <ListRow
          card
          key={id}
          leading={<Thumbnail file={file} />}
          title={t('image', { number: index + 1 })}
          trailing={
            <IconButton
              icon={X}
              tone="muted"
              label={t('removeImage', { number: index + 1 })}
              onPress={() => images.removeImage(id)}
            />
          }
        />
      ))}
      {images.uploads.length < MAX_APPEAL_IMAGES && (
        <Button
          small
          kind="secondary"
          icon={ImagePlus}
          label={t('addImage')}
          needsConnection
          busy={images.isUploading}
          onPress={images.addImage}
        />
      )}
    </FieldFrame>
  );
}
