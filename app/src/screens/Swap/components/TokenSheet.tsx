import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/choices';
import { PickerList } from '@/components/sheet/PickerSheet';
import { Sheet } from '@/components/sheet/Sheet';
import { ChainPicker } from '@/components/wallet/ChainPicker';
import { usePositionOption } from '@/components/wallet/PositionRow';
import type { Position } from '@/core/wallet/positions';
import { useChains } from '@/core/wallet/use-chains';
import { swapWords } from '@/locales/swap';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

interface TokenSheetProps {
  title: string;
  positions: Position[];
  selected: Position;
  onPick(tokenId: string): void;
  onClose(): void;
}

export function TokenSheet({ title, positions, selected, onPick, onClose }: TokenSheetProps) {
  const t = useWords(swapWords);
  const { go } = useNavigator();
  const toOption = usePositionOption();
  const [chainKey, setChainKey] = useState<string>();
  const chains = useChains()?.filter(({ key }) =>
    positions.some(({ token }) => token?.chain === key),
  );
  const options = positions
    .filter(({ token }) => !chainKey || token?.chain === chainKey)
    .map(toOption);

  function pickToken(tokenId: string): void {
    onClose();
    onPick(tokenId);
  }

  function openTokenSearch(): void {
    onClose();
    go('TokenSearch');
  }

  return (
    <Sheet title={title} onClose={onClose} scroll={false}>
      {selected.token && chains && (
        <View className="flex-row items-center justify-between gap-3 px-5 pb-2">
          <ChainPicker orAll chains={chains} value={chainKey} onChange={setChainKey} />
          <Chip label={t('addToken')} onPress={openTokenSearch} />
        </View>
      )}
      <PickerList options={options} selected={selected.tokenId} onPick={pickToken} />
    </Sheet>
  );
}
