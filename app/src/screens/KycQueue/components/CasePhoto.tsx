import { getKycPhoto, type PhotoKind } from '@sycee/domain/api/kyc';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useMemo, useState } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { FieldFrame } from '@/components/fields';
import { Loaded } from '@/components/states';
import { useApi } from '@/core/api/hooks';
import { useFileUri } from '@/core/use-file-uri';
import { kycWords } from '@/locales/kyc';
import { useWords } from '@/locales/use-words';

const ZOOM = 3;

function Zoomable({ uri, label }: { uri: string; label: string }) {
  const t = useWords(kycWords);
  const [aspectRatio, setAspectRatio] = useState(1.6);
  const [width, setWidth] = useState(0);
  const [zoomed, setZoomed] = useState(false);
  useEffect(() => {
    Image.getSize(uri, (across, down) => setAspectRatio(across / down));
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

export function CasePhoto(params: { id: string; kind: PhotoKind }) {
  const label = useWords(kycWords)(`${params.kind}Photo`);
  const {
    data: bytes,
    error,
    refetch,
  } = useApi(getKycPhoto, { params }, { gcTime: 0, staleTime: 'static' });
  const file = useMemo(() => bytes && { name: 'photo.jpg', type: 'image/jpeg', bytes }, [bytes]);
  return (
    <FieldFrame label={label}>
      <Loaded from={{ data: useFileUri(file), error, refetch }}>
        {(uri) => <Zoomable uri={uri} label={label} />}
      </Loaded>
    </FieldFrame>
  );
}
