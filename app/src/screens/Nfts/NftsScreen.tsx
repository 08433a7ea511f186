import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageIcon from 'lucide-react-native/icons/image';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { Button, IconButton } from '@/components/Button';
import { SideToggle } from '@/components/choices';
import { Freshness } from '@/components/Freshness';
import { Screen } from '@/components/Screen';
import { useNfts } from '@/core/nfts/use-nfts';
import { useSettings } from '@/core/services-context';
import { nftWords } from '@/locales/nfts';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { NftGrid } from './components/NftGrid';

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
      <SideToggle value={side} onChange={setSide} />
    </>
  );
  const footer = (
    <Button
      small
      kind="plain"
      icon={EyeOff}
      label={t('hiddenTitle')}
      onPress={() => go('NftsHidden', { side })}
    />
  );
  return (
    <Screen title={t('title')} actions={actions} scroll={false}>
      <NftGrid
        from={nfts}
        header={header}
        footer={nfts.data && footer}
        empty={{
          icon: ImageIcon,
          text: t(side === 'self' ? 'emptySelf' : 'emptyCustodial'),
          action: { label: t('receive'), onPress: openReceive },
        }}
      />
    </Screen>
  );
}
