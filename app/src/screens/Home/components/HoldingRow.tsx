import type { ChainState } from '@sycee/domain/api/wallets';
import { memo } from 'react';
import { PositionRow } from '@/components/wallet/PositionRow';
import { formatAmount, formatChange, formatFiat, toneOfChange } from '@/core/format/numbers';
import { useSettings } from '@/core/services-context';
import { railNames } from '@/core/wallet/positions';
import { useWords } from '@/locales/use-words';
import { walletWords } from '@/locales/wallet';
import { useNavigator } from '@/navigation/use-navigator';
import type { Side } from '@/stores/settings';
import type { Tone } from '@/theme/palette';
import type { Valued } from '../valuation';

export const HoldingRow = memo(function HoldingRow({
  side,
  valued,
  states,
}: {
  side: Side;
  valued: Valued;
  states: ChainState[];
}) {
  const t = useWords(walletWords);
  const { go } = useNavigator();
  const fiat = useSettings((settings) => settings.fiat);
  const { position, value, change24h } = valued;

  function remark(): { note?: string; noteTone?: Tone } {
    if (position.shelf === 'hidden') return { note: t('hidden') };
    if (states.some(({ chain, outOfDate }) => outOfDate && chain === position.token?.chain)) {
      return { note: t('outOfDate'), noteTone: 'warn' };
    }
    if (value === undefined && position.asset) return { note: t('priceUnknown') };
    return change24h === undefined
      ? {}
      : { note: formatChange(change24h), noteTone: toneOfChange(change24h) };
  }

  return (
    <PositionRow
      position={position}
      subtitle={`${formatAmount(position.amount)} · ${railNames(position)}`}
      value={value === undefined ? undefined : formatFiat(value, fiat)}
      {...remark()}
      onPress={() => go('Token', { side, tokenId: position.tokenId })}
    />
  );
});
