import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useMemo, useState } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { useFileUri } from '@/core/use-file-uri';
import { useWords } from '@/locales/use-words';
import { IconButton } from '../Button';
import { FieldFrame } from '../fields';
import { Loaded, type Source } from '../states';

const ZOOM = 3;

function ZoomableImage({ uri, label }: { uri: string; label: string }) {
  const t = useWords();
  const [aspectRatio, setAspectRatio] = useState(1.6);
  const [width, setWidth] = useState(0);
  const [zoomed, setZoomed] = useState(false);
  useEffect(() => {
    Image.getSize(uri, (imageWidth, imageHeight) => setAspectRatio(imageWidth / imageHeight));
  }, [uri]);
  return (
    <View
      className="overflow-hidden rounded-2xl bg-well"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ScrollView horizontal tabIndex={0}>
        <Image
          aria-label={label}
          source={{ uri }}
          style={{ width: zoomed ? width * ZOOM : width, aspectRatio }}
        />
      </ScrollView>
      <View className="absolute top-2 right-2 rounded-full bg-card">
        <IconButton
          icon={zoomed ? ZoomOut : ZoomIn}
          label={t(zoomed ? 'zoomOut' : 'zoomIn')}
          onPress={() => setZoomed(!zoomed)}
        />
      </View>
    </View>
  );
}

/** `from` is a query that returns the bytes of a JPEG. */
export function PhotoViewer({ label, from }: { label: string; from: Source<Uint8Array> }) {
  const { data: bytes, error, refetch } = from;
  const file = useMemo(() => bytes && { name: 'photo.jpg', type: 'image/jpeg', bytes }, [bytes]);
  return (
    <FieldFrame label={label}>
      <Loaded from={{ data: useFileUri(file), error, refetch }}>
        {(uri) => <ZoomableImage uri={uri} label={label} />}
      </Loaded>
    </FieldFrame>
  );
}
