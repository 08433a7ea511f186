import { listCustodialNfts } from '@sycee/domain/api/nfts';
import { useState } from 'react';
import { View } from 'react-native';
import { CoinLogo } from '@/components/CoinLogo';
import { Segmented } from '@/components/choices';
import { SelectField } from '@/components/fields';
import { NftImage } from '@/components/nft/NftImage';
import { AssetPicker, FiatPicker } from '@/components/otc/pickers';
import { usePages } from '@/core/api/hooks';
import { useTradedAsset } from '@/core/otc/use-traded-asset';
import { otcWords } from '@/locales/otc';
import { useWords } from '@/locales/use-words';
import type { AdvertForm } from '../hooks/use-advert-form';

/** The advert's side, crypto and fiat. */
export function MarketFields({ form }: { form: AdvertForm }) {
  const t = useWords(otcWords);
  const [openPicker, setOpenPicker] = useState<'asset' | 'fiat'>();
  const closePicker = () => setOpenPicker(undefined);
  const asset = { id: form.assetId, symbol: form.asset?.symbol ?? '' };
  const { name } = useTradedAsset(asset);
  const { data: nfts = [] } = usePages(listCustodialNfts, { query: { limit: 200 } });
  const nftOptions = nfts.map((nft) => ({
    id: nft.asset,
    title: nft.name,
    subtitle: nft.collection ?? undefined,
    leading: <NftImage nft={nft} size={44} />,
  }));
  const sideOptions = [
    { value: 'sell', label: t('iSell') },
    { value: 'buy', label: t('iBuy') },
  ] as const;

  return (
    <>
      {!form.isNft && <Segmented options={sideOptions} value={form.side} onChange={form.setSide} />}
      <View className="flex-row flex-wrap gap-3">
        <View className={form.isNft ? 'w-full' : 'min-w-36 flex-1'}>
          <SelectField
            label={t('crypto')}
            value={name}
            error={form.errors.asset?.message}
            leading={<CoinLogo asset={asset.id} symbol={asset.symbol} size={24} />}
            onPress={() => setOpenPicker('asset')}
          />
        </View>
        <View className="min-w-36 flex-1">
          <SelectField
            label={t('currency')}
            value={form.fiat}
            leading={<CoinLogo asset={form.fiat} symbol={form.fiat} size={24} />}
            onPress={() => setOpenPicker('fiat')}
          />
        </View>
      </View>
      {openPicker === 'asset' && (
        <AssetPicker
          nftOptions={form.side === 'sell' ? nftOptions : []}
          selected={form.assetId}
          onPick={form.setAsset}
          onClose={closePicker}
        />
      )}
      {openPicker === 'fiat' && (
        <FiatPicker selected={form.fiat} onPick={form.setFiat} onClose={closePicker} />
      )}
    </>
  );
}
