import { getConvertTerms } from '@sycee/domain/api/convert';
import { type Leg, legsOf } from '@sycee/domain/convert/deal';
import { SyceeError } from '@sycee/domain/errors';
import { useEffect, useEffectEvent, useState } from 'react';
import { useApi } from '@/core/api/hooks';
import { type Draft, estimateOf, requestOf } from '@/core/convert/draft';
import { useQuotes } from '@/core/prices/use-quotes';
import { useAcceptQuote } from './use-accept-quote';
import { useLockedQuote } from './use-locked-quote';

function padded(amount: string, decimals: number): string {
  const [whole = '', fraction = ''] = amount.split('.');
  return decimals > 0 ? `${whole}.${fraction.padEnd(decimals, '0')}` : whole;
}

export function useConvert(initial: Draft, onConverted: (transactionId: string) => void) {
  const [draft, setDraft] = useState(initial);
  const parsed = requestOf(draft);
  const request = parsed instanceof SyceeError ? undefined : parsed;
  const accepting = useAcceptQuote(onConverted);
  const locked = useLockedQuote(request, accepting.busy);
  const terms = useApi(getConvertTerms, { query: { fiat: draft.fiat.id } }).data;
  const market = useQuotes(draft.fiat.id);
  const price = market.quotes.get(draft.asset.id)?.price;
  const { quote } = locked;

  // A refusal is a quote's final answer, so another try needs another quote.
  const renew = useEffectEvent(locked.renew);
  useEffect(() => {
    if (accepting.refusal) renew();
  }, [accepting.refusal]);

  function amountOf(leg: Leg): string {
    if (leg === draft.amountIn) return draft.text;
    const quoted = quote?.[legsOf(draft.side).pay === leg ? 'pay' : 'receive'];
    const estimable = request && price && terms && !locked.error;
    const amount = quoted ?? (estimable && estimateOf(draft, request.amount, price, terms.feePercent));
    if (!amount) return '';
    return leg === 'fiat' ? padded(amount, draft.fiat.decimals) : amount;
  }

  const obstacle = quote?.obstacle && new SyceeError(quote.obstacle, 409);
  return {
    draft,
    edit(changes: Partial<Draft>) {
      accepting.dismiss();
      setDraft((before) => ({ ...before, ...changes }));
    },
    amountOf,
    empty: parsed === undefined,
    problem: parsed instanceof SyceeError ? parsed : (locked.error ?? obstacle),
    locked,
    accepting,
    terms,
    price,
    pricesAsOf: market.asOf,
  };
}

export type ConvertModel = ReturnType<typeof useConvert>;
