import EyeOff from 'lucide-react-native/icons/eye-off';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useNfts } from '@/core/nfts/use-nfts';
import { nftWords } from '@/locales/nfts';
import { useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { NftGrid } from './components/NftGrid';

export function HiddenNftsScreen({ params }: ScreenProps<'NftsHidden'>) {
  const t = useWords(nftWords);
  const nfts = useNfts(params.side, 'hidden');
  return (
    <Screen title={t('hiddenTitle')} scroll={false}>
      <NftGrid
        from={nfts}
        header={<Notice tone="warn">{t('hiddenWarning')}</Notice>}
        empty={{ icon: EyeOff, text: t('hiddenEmpty') }}
      />
    </Screen>
  );
}
