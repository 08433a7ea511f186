import { Avatar } from './Avatar';

interface CoinLogoProps {
  asset?: string | null;
  symbol: string;
  chain?: string;
  size?: number;
}

export const CoinLogo = ({ symbol, size }: CoinLogoProps) => <Avatar name={symbol} size={size} />;
export const ChainLogo = ({ chain, size }: { chain: string; size?: number }) => (
  <Avatar name={chain} size={size} />
);
