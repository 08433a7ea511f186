import { formatFiat } from '../format/numbers';
import { useQuotes } from '../prices/use-quotes';

/** An amount's value in the user's currency, for showing; undefined while its price is unknown. */
export function useWorth() {
  const { fiat, quotes } = useQuotes();
  return (asset: string | null | undefined, amount: string) => {
    const quote = asset ? quotes.get(asset) : undefined;
    return quote && formatFiat(Number(amount) * quote.price, fiat);
  };
}
