import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageIcon from 'lucide-react-native/icons/image';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { SideToggle } from '@/components/choices';
import { Freshness } from '@/components/Freshness';
import { Screen } from '@/components/Screen';
import { useNfts } from '@/core/nfts/use-nfts';
import { useSettings } from '@/core/services-context';
import { nftWords } from '@/locales/nfts';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { NftGrid } from './components/NftGrid';
import { PendingDepositNotice } from './components/PendingDepositNotice';

export function NftsScreen() {
  const t = useWords(nftWords);
  const { go } = useNavigator();
  const homeSide = useSettings((settings) => settings.side);
  const [side, setSide] = useState(homeSide);
  const nfts = useNfts(side, 'visible');
  const openReceive = () => go('NftReceive', { side });

  const actions = (
    <>
      <IconButton icon={QrCode} label={t('receiveTitle')} onPress={openReceive} />
      <IconButton icon={Plus} label={t('addTitle')} onPress={() => go('NftAdd')} />
    </>
  );
  const header = (
    <>
      <Freshness />
      <View className="-mr-2.5 flex-row items-center gap-1">
        <View className="flex-1">
          <SideToggle value={side} onChange={setSide} />
        </View>
        <IconButton
          icon={EyeOff}
          tone="muted"
          label={t('hiddenTitle')}
          onPress={() => go('NftsHidden', { side })}
        />
      </View>
      <PendingDepositNotice />
    </>
  );
  return (
    <Screen title={t('title')} actions={actions} scroll={false}>
      <NftGrid
        from={nfts}
        header={header}
        empty={{
          icon: ImageIcon,
          text: t(side === 'self' ? 'emptySelf' : 'emptyCustodial'),
          action: { label: t('receive'), onPress: openReceive },
        }}
      />
    </Screen>
  );
}
