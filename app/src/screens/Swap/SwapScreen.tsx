import History from 'lucide-react-native/icons/history';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { IconButton } from '@/components/Button';
import { SideToggle } from '@/components/choices';
import { Freshness } from '@/components/Freshness';
import { Screen } from '@/components/Screen';
import { EmptyState, Loaded } from '@/components/states';
import { useSettings } from '@/core/services-context';
import { swapWords } from '@/locales/swap';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { SwapFooter } from './components/SwapFooter';
import { SwapForm } from './components/SwapForm';
import { useSwap } from './hooks/use-swap';

export function SwapScreen() {
  const t = useWords(swapWords);
  const { go } = useNavigator();
  const homeSide = useSettings(({ side }) => side);
  const [side, setSide] = useState(homeSide);
  const swap = useSwap(side);
  const { pair, candidates } = swap.selection;
  return (
    <Screen
      title={t('swap')}
      actions={<IconButton icon={History} label={t('history')} onPress={() => go('SwapHistory')} />}
      footer={pair && <SwapFooter swap={swap} />}
    >
      <Freshness />
      <SideToggle
        value={side}
        onChange={(nextSide) => {
          setSide(nextSide);
          swap.amount.setText('');
        }}
      />
      <Loaded from={candidates}>
        {() =>
          pair ? (
            <SwapForm swap={swap} pair={pair} />
          ) : (
            <EmptyState icon={Repeat} text={t('nothingOffered')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
