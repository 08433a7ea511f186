import { knownChains } from '@sycee/domain/chains/chains';
import { isCurrency } from '@sycee/domain/money/currency';
import { ITEM_PREFIX } from '@sycee/domain/money/item-asset';
import { verifiedTokens } from '@sycee/domain/tokens/verified';
import { memo, useId } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { CASH_GROUND, chainLogos, coinLogos } from '@/assets/logos';
import { currencySign } from '@/core/format/numbers';
import { Avatar } from './Avatar';
import { NftLogo } from './nft/NftLogo';
import { Text } from './Text';

const Disc = memo(function Disc({ svg, name, size }: { svg?: string; name: string; size: number }) {
  // In a browser, ids are shared by the whole page, so each copy of a logo needs its own.
  const copy = useId().replace(/\W/g, '');
  if (!svg) return <Avatar name={name} size={size} />;
  const xml = svg.replace(' class="web3icons"', '').replace(/__/g, copy);
  return (
    <View aria-hidden className="overflow-hidden rounded-full">
      <SvgXml xml={xml} width={size} height={size} />
    </View>
  );
});

function CashLogo({ code, size }: { code: string; size: number }) {
  const sign = currencySign(code).replace(/[A-Z\s]/g, '');
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: CASH_GROUND }}
    >
      <Text
        weight="semibold"
        tone="white"
        allowFontScaling={false}
        style={{ fontSize: size * (sign ? 0.62 : 0.32), lineHeight: size }}
      >
        {sign || code}
      </Text>
    </View>
  );
}

export const ChainLogo = ({ chain, size = 44 }: { chain: string; size?: number }) => (
  <Disc svg={chainLogos.get(chain)} name={chain} size={size} />
);

interface CoinLogoProps {
  /** An asset's id or a currency's code. A token with neither gets a monogram. */
  asset?: string | null;
  symbol: string;
  /** Shown as a badge, unless it is the coin's home. */
  chain?: string;
  size?: number;
}

export function CoinLogo({ asset, symbol, chain, size = 44 }: CoinLogoProps) {
  if (asset && isCurrency(asset)) return <CashLogo code={asset} size={size} />;
  if (asset?.startsWith(ITEM_PREFIX)) return <NftLogo asset={asset} size={size} />;
  const ownChain = knownChains.find(({ coin }) => coin.asset === asset)?.key;
  const home = ownChain ?? verifiedTokens.find((token) => token.asset === asset)?.chain;
  const svg = coinLogos.get(asset ?? '') ?? chainLogos.get(ownChain ?? '');
  return (
    <View style={{ width: size, height: size }}>
      <Disc svg={svg} name={symbol} size={size} />
      {chain && chain !== home ? (
        <View className="absolute -right-1 -bottom-1 rounded-full bg-card p-0.5">
          <ChainLogo chain={chain} size={Math.round(size * 0.38)} />
        </View>
      ) : null}
    </View>
  );
}
