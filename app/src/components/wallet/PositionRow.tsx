import { formatAmount } from '@/core/format/numbers';
import { type Position, railNames } from '@/core/wallet/positions';
import { useWorth } from '@/core/wallet/use-worth';
import { useWords } from '@/locales/use-words';
import { walletWords } from '@/locales/wallet';
import { CoinLogo } from '../CoinLogo';
import { ListRow, type ListRowProps } from '../ListRow';
import { Badge } from '../Notice';
import type { PickerOption } from '../sheet/PickerSheet';

export function PositionLogo({
  position: { asset, symbol, token },
  size = 44,
}: {
  position: Position;
  size?: number;
}) {
  return <CoinLogo asset={asset} symbol={symbol} chain={token?.chain} size={size} />;
}

export function UnverifiedMark({ position }: { position: Position }) {
  const t = useWords(walletWords);
  return position.asset ? null : <Badge tone="warn" label={t('unverified')} />;
}

/** Returns a function that builds a position's row for a token picker. */
export function usePositionOption() {
  const getWorth = useWorth();
  return (position: Position): PickerOption => ({
    id: position.tokenId,
    title: position.symbol,
    subtitle: railNames(position),
    value: formatAmount(position.amount),
    note: getWorth(position.asset, position.amount),
    leading: <PositionLogo position={position} />,
    mark: !position.asset && <UnverifiedMark position={position} />,
  });
}

export function PositionRow({
  position,
  ...row
}: { position: Position } & Omit<ListRowProps, 'title'>) {
  return (
    <ListRow
      card
      leading={<PositionLogo position={position} />}
      title={position.symbol}
      mark={!position.asset && <UnverifiedMark position={position} />}
      {...row}
    />
  );
}
