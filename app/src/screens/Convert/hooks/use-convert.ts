import {
  type ConversionQuote,
  convert,
  getConvertTerms,
  type QuoteRequest,
  quoteConversion,
} from '@sycee/domain/api/convert';
import { type Leg, legsOf } from '@sycee/domain/convert/deal';
import { SyceeError } from '@sycee/domain/errors';
import { useEffect, useEffectEvent, useState } from 'react';
import { usePinPrompt } from '@/components/pin/PinPrompt';
import { useApi } from '@/core/api/hooks';
import { amountOf as formatDealAmount } from '@/core/convert/describe-deal';
import { type Draft, estimateOf, requestOf } from '@/core/convert/draft';
import { useQuotes } from '@/core/prices/use-quotes';
import { useAcceptQuote } from '@/core/quotes/use-accept-quote';
import { useLockedQuote } from '@/core/quotes/use-locked-quote';
import { useServices } from '@/core/services-context';
import { convertWords } from '@/locales/convert';
import { useWords } from '@/locales/use-words';

function padded(amount: string, decimals: number): string {
  const [whole = '', fraction = ''] = amount.split('.');
  return decimals > 0 ? `${whole}.${fraction.padEnd(decimals, '0')}` : whole;
}

export function useConvert(initial: Draft, onConverted: (transactionId: string) => void) {
  const t = useWords(convertWords);
  const { api } = useServices();
  const { confirm } = usePinPrompt();
  const [draft, setDraft] = useState(initial);
  const parsed = requestOf(draft);
  const request = parsed instanceof SyceeError ? undefined : parsed;
  const accepting = useAcceptQuote({
    kind: 'convert',
    callEndpoint: (quoteId) => api.call(convert, { body: { quoteId } }),
    onAccepted: ({ transactionId }) => onConverted(transactionId),
  });
  const locked = useLockedQuote<QuoteRequest, ConversionQuote>({
    path: quoteConversion.path,
    request,
    isHeld: accepting.busy,
    fetchQuote: (body) => api.call(quoteConversion, { body }),
    haveSameAmounts: (first, second) =>
      first.pay === second.pay && first.receive === second.receive,
  });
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
    const amount =
      quoted ?? (estimable && estimateOf(draft, request.amount, price, terms.feePercent));
    if (!amount) return '';
    return leg === 'fiat' ? padded(amount, draft.fiat.decimals) : amount;
  }

  function confirmConversion(): void {
    if (!quote) return;
    const amounts = {
      pay: formatDealAmount(quote, 'pay'),
      receive: formatDealAmount(quote, 'receive'),
    };
    accepting.runFlow((sendQuote) =>
      confirm(t('pinSummary', amounts), () => sendQuote(quote.quoteId)),
    );
  }

  return {
    draft,
    edit(changes: Partial<Draft>) {
      accepting.dismiss();
      setDraft((before) => ({ ...before, ...changes }));
    },
    amountOf,
    empty: parsed === undefined,
    problem: parsed instanceof SyceeError ? parsed : (locked.error ?? locked.obstacle),
    confirmConversion,
    locked,
    accepting,
    terms,
    price,
    pricesAsOf: market.asOf,
  };
}

export type ConvertModel = ReturnType<typeof useConvert>;
