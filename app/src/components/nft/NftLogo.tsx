import { useNft } from '@/core/nfts/use-nfts';
import { NftImage } from './NftImage';

/** The thumbnail for an item asset id. A hidden or spam NFT keeps the placeholder. */
export function NftLogo({ asset, size }: { asset: string; size: number }) {
  const nft = useNft(asset).data;
  return <NftImage nft={nft?.hidden ? undefined : nft} size={size} />;
}
