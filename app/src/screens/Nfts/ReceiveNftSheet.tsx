import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SideToggle } from '@/components/choices';
import { Notice } from '@/components/Notice';
import { QrCode } from '@/components/QrCode';
import { Sheet } from '@/components/sheet/Sheet';
import { Loaded } from '@/components/states';
import { Text } from '@/components/Text';
import { useCopy } from '@/components/Toasts';
import { groupAddress } from '@/core/format/addresses';
import { useOwnAddress } from '@/core/wallet/use-own-address';
import { nftWords } from '@/locales/nfts';
import { useWords } from '@/locales/use-words';
import type { SheetProps } from '@/navigation/routes';
import { useScreenSize } from '@/theme/use-screen-size';
import { NftChainChoice } from './components/NftChainChoice';
import { useChainChoice } from './hooks/use-chain-choice';

export function ReceiveNftSheet({ params, onClose }: SheetProps<'NftReceive'>) {
  const t = useWords(nftWords);
  const { isShort } = useScreenSize();
  const copyText = useCopy();
  const [side, setSide] = useState(params.side);
  const choice = useChainChoice(side);
  const ownAddress = useOwnAddress(side, choice.chain);
  const address = ownAddress.data;
  const footer = address && <Button label={t('copy')} onPress={() => copyText(address)} />;
  return (
    <Sheet title={t('receiveTitle')} onClose={onClose} footer={footer}>
      <SideToggle value={side} onChange={setSide} />
      <NftChainChoice choice={choice}>
        {(chain) => (
          <>
            <Notice tone={side === 'self' ? 'accent' : 'warn'}>
              {t(side === 'self' ? 'receiveTerms' : 'depositTerms', { chain: chain.name })}
            </Notice>
            <Loaded<string> from={ownAddress}>
              {(value) => (
                <Card>
                  <QrCode value={value} size={isShort ? 144 : 184} />
                  <View role="group" aria-label={t('address')} className="px-2">
                    <Text center>{groupAddress(value)}</Text>
                  </View>
                </Card>
              )}
            </Loaded>
          </>
        )}
      </NftChainChoice>
    </Sheet>
  );
}
