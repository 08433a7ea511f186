import type { Position } from '@/core/wallet/positions';
import { useWords } from '@/locales/use-words';
import { walletWords } from '@/locales/wallet';
import { CoinLogo } from '../CoinLogo';
import { ListRow, type ListRowProps } from '../ListRow';
import { Badge } from '../Notice';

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

export function PositionRow({
  position,
  ...row
}: { position: Position } & Omit<ListRowProps, 'title'>) {
  return (
    <ListRow
      card
      leading={<PositionLogo position={position} />}
      title={position.symbol}
      mark={<UnverifiedMark position={position} />}
      {...row}
    />
  );
}
