import type { Chain } from '@sycee/domain/chains/chain';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState, Loaded } from '@/components/states';
import { ChainPicker } from '@/components/wallet/ChainPicker';
import { nftWords } from '@/locales/nfts';
import { useWords } from '@/locales/use-words';
import type { useChainChoice } from '../hooks/use-chain-choice';

interface NftChainChoiceProps {
  choice: ReturnType<typeof useChainChoice>;
  children(chain: Chain): ReactNode;
}

/** A chain picker above content that needs the selected chain. */
export function NftChainChoice({ choice, children }: NftChainChoiceProps) {
  const t = useWords(nftWords);
  const { chain, setChainKey } = choice;
  return (
    <Loaded from={choice.chains}>
      {(chains) =>
        chain ? (
          <>
            <View className="flex-row justify-center">
              <ChainPicker chains={chains} value={chain.key} onChange={setChainKey} />
            </View>
            {children(chain)}
          </>
        ) : (
          <EmptyState icon={ImageOff} text={t('noChains')} />
        )
      }
    </Loaded>
  );
}
