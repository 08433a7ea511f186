import type { Chain } from '@sycee/domain/chains/chain';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useWords } from '@/locales/use-words';
import { walletWords } from '@/locales/wallet';
import { ChainLogo } from '../CoinLogo';
import { Chip } from '../choices';
import { IconDisc } from '../Icon';
import { PickerSheet } from '../sheet/PickerSheet';

interface ChainPickerProps {
  chains: Pick<Chain, 'key' | 'name'>[];
  value: string | undefined;
  onChange(key: string | undefined): void;
  /** Offers "All chains", which is the value `undefined`. */
  orAll?: boolean;
}

export function ChainPicker({ chains, value, onChange, orAll }: ChainPickerProps) {
  const t = useWords(walletWords);
  const [open, setOpen] = useState(false);
  const all = { id: '', title: t('allChains'), leading: <IconDisc of={Globe} size={36} /> };
  const options = chains.map(({ key, name }) => ({
    id: key,
    title: name,
    leading: <ChainLogo chain={key} size={36} />,
  }));
  return (
    <>
      <Chip
        picks={t('chain')}
        quiet={orAll}
        label={options.find(({ id }) => id === value)?.title ?? all.title}
        leading={value && !orAll ? <ChainLogo chain={value} size={28} /> : undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          title={t('chain')}
          options={orAll ? [all, ...options] : options}
          selected={value ?? all.id}
          onPick={(key) => onChange(key || undefined)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
