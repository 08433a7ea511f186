import { ledgerError } from '@sycee/domain/api/ledger';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { roundToPlaces, toDecimal } from '@sycee/domain/money/units';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useMaxInput } from '@/core/dex/use-max-input';
import { useMaxPayment } from '@/core/swaps/use-max-payment';
import type { Position } from '@/core/wallet/positions';
import type { SelectedPair } from './use-pair-selection';

const SHARE_PLACES = 8;
const BLANK_AMOUNT = /^[\s.,。]*$/;

const getBalance = ({ amount, decimals }: Position) => parseAmount(amount, decimals);

/** `units` is undefined for a blank, zero or invalid amount. */
function parseInput(
  text: string,
  from: Position | undefined,
): { units?: bigint; error?: SyceeError } {
  if (!from || BLANK_AMOUNT.test(text)) return {};
  const units = orRefusal(() => parseAmount(text, from.decimals));
  if (units instanceof SyceeError) return { error: units };
  if (units > getBalance(from)) return { units, error: ledgerError('insufficient_funds') };
  return units > 0n ? { units } : {};
}

export function useSwapAmount(pair: SelectedPair | undefined) {
  const [text, setText] = useState('');
  const fetchMaxPayment = useMaxPayment();
  const dexMaxInput = useMaxInput(
    pair?.route.kind === 'dex' ? pair.from.token : undefined,
  ).maxInput;

  /** All of a token is exact to the last unit. All of a coin leaves its network fee. */
  async function computeShare({ from, route }: SelectedPair, percent: number): Promise<bigint> {
    const roundDown = (units: bigint) => roundToPlaces(units, from.decimals, SHARE_PLACES, 'down');
    if (percent < 100) return roundDown((getBalance(from) * BigInt(percent)) / 100n);
    const chain = from.rails[0]?.chain;
    if (!chain || from.token?.contract !== null) return getBalance(from);
    if (route.kind === 'dex') return roundDown(dexMaxInput ?? getBalance(from));
    return roundDown(await fetchMaxPayment(chain, from.token));
  }

  const share = useMutation({
    mutationFn: async (percent: number) =>
      pair ? toDecimal(await computeShare(pair, percent), pair.from.decimals) : '',
  });
  const { units, error } = parseInput(text, pair?.from);
  return {
    text,
    units,
    error: share.error ?? error,
    setText(nextText: string) {
      // Also discards a share that is still being computed.
      share.reset();
      setText(nextText);
    },
    setShare: (percent: number) =>
      share.mutate(percent, { onSuccess: (amount) => setText(amount) }),
  };
}
