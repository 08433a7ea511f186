import Banknote from 'lucide-react-native/icons/banknote';
import { View } from 'react-native';
import { CARD } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { Chip } from '@/components/choices';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { formatFiat } from '@/core/format/numbers';
import { useSettings } from '@/core/services-context';
import { useWords } from '@/locales/use-words';
import { walletWords } from '@/locales/wallet';
import { useNavigator } from '@/navigation/use-navigator';
import { useScreenSize } from '@/theme/use-screen-size';

export function CashRow({ cash }: { cash: { tokenId: string; amount: string }[] }) {
  const t = useWords(walletWords);
  const { go } = useNavigator();
  const fiat = useSettings((settings) => settings.fiat);
  const { isNarrow } = useScreenSize();
  const [first = { tokenId: fiat, amount: '0' }, ...others] = [
    ...cash.filter(({ tokenId }) => tokenId === fiat),
    ...cash.filter(({ tokenId }) => tokenId !== fiat),
  ];
  return (
    <View className={`${CARD} flex-row flex-wrap items-center justify-end gap-x-2 py-3 pr-3 pl-4`}>
      <View role="group" aria-label={t('cash')} className="grow flex-row items-center gap-3">
        {!isNarrow && <CoinLogo asset={first.tokenId} symbol={first.tokenId} size={44} />}
        <View>
          <Text size="label" tone="muted">
            {t('cash')}
          </Text>
          {[first, ...others].map(({ tokenId, amount }) => (
            <Text key={tokenId} weight="semibold">
              {formatFiat(amount, tokenId)}
            </Text>
          ))}
        </View>
      </View>
      <View className="flex-row gap-1.5">
        <Chip label={t('cashOut')} onPress={() => go('CashOut')} />
        <Chip strong label={t('convert')} onPress={() => go('Convert')} />
      </View>
    </View>
  );
}

export function ConvertRow() {
  const t = useWords(walletWords);
  const { go } = useNavigator();
  return (
    <View className={`${CARD} flex-row items-center pr-3`}>
      <View className="flex-1">
        <ListRow
          icon={Banknote}
          title={t('convertToCash')}
          tone="accent"
          trailing={false}
          onPress={() => go('ConvertFromWallet')}
        />
      </View>
      <Chip label={t('cashOut')} onPress={() => go('CashOut')} />
    </View>
  );
}
