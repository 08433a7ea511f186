import { urlOf } from '@sycee/domain/api/endpoint';
import { getNftImage, type Nft, type NftImageSize } from '@sycee/domain/api/nfts';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useOnline } from '@/core/api/hooks';
import { useServices } from '@/core/services-context';
import { Icon } from '../Icon';

interface NftImageProps {
  /** Undefined while loading. */
  nft: Pick<Nft, 'imageHash' | 'metadataStatus'> | undefined;
  /** Side length of a rounded square. If omitted, the square fills its parent's width. */
  size?: number;
  resolution?: NftImageSize;
}

const DEFAULT_ICON_SIZE = 40;

/** Decorative: the caller renders the NFT's name. Shows a placeholder until an image has loaded. */
export function NftImage({ nft, size, resolution = 'thumbnail' }: NftImageProps) {
  const { serverUrl } = useServices();
  const isOnline = useOnline();
  const [loadedUri, setLoadedUri] = useState<string>();
  const hash = nft?.imageHash;
  const uri = hash ? serverUrl + urlOf(getNftImage, { params: { hash, size: resolution } }) : null;
  return (
    <View
      aria-hidden
      className="aspect-square items-center justify-center overflow-hidden bg-well"
      style={size ? { width: size, borderRadius: size / 5 } : { width: '100%' }}
    >
      {loadedUri !== uri && (
        <Icon
          of={!uri && nft?.metadataStatus === 'failed' ? ImageOff : ImageIcon}
          tone="muted"
          size={size ? size / 2.5 : DEFAULT_ICON_SIZE}
        />
      )}
      {uri ? (
        <Image
          // Remounting clears a recycled cell's previous image, and retries after a reconnection.
          key={`${uri}:${isOnline}`}
          source={{ uri }}
          resizeMode={resolution === 'large' ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
          accessibilityIgnoresInvertColors
          onLoad={() => setLoadedUri(uri)}
        />
      ) : null}
    </View>
  );
}
