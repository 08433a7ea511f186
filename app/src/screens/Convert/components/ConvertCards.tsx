import { type Leg, legsOf } from '@sycee/domain/convert/deal';
import { currencyOf } from '@sycee/domain/money/currency';
import { useState } from 'react';
import { type AmountCardProps, AmountCards } from '@/components/AmountCards';
import { CoinLogo } from '@/components/CoinLogo';
import { Badge } from '@/components/Notice';
import { PickerSheet } from '@/components/sheet/PickerSheet';
import { flipped, withShare } from '@/core/convert/draft';
import { formatAmount, formatFiat, formatMoney } from '@/core/format/numbers';
import { convertWords } from '@/locales/convert';
import { useLanguage, useWords } from '@/locales/use-words';
import type { Tone } from '@/theme/palette';
import type { ConvertModel } from '../hooks/use-convert';
import type { Offer } from '../hooks/use-offer';

export function ConvertCards({ offer, model }: { offer: Offer; model: ConvertModel }) {
  const t = useWords(convertWords);
  const language = useLanguage();
  const [picking, setPicking] = useState<Leg>();
  const { assets, currencies, balanceOf } = offer;
  const { draft, edit, locked } = model;
  const legs = legsOf(draft.side);
  const close = () => setPicking(undefined);

  function cardOf(leg: Leg, label: string, tone: Tone): AmountCardProps {
    const { id, symbol } = draft[leg];
    const typed = leg === draft.amountIn;
    const amount = formatMoney(balanceOf(id), { tokenId: id, symbol });
    return {
      label,
      note: t(leg === 'asset' ? 'available' : 'cashHeld', { amount }),
      amount: model.amountOf(leg),
      onChangeAmount: (text) => edit({ amountIn: leg, text }),
      // An estimate, or a quote that has run out, is greyed.
      tone: typed || locked.msLeft > 0 ? tone : 'muted',
      error: typed && model.problem,
      token: {
        label: symbol,
        picks: t(leg === 'asset' ? 'coin' : 'currency'),
        logo: <CoinLogo asset={id} symbol={symbol} size={28} />,
        onPress: () => setPicking(leg),
      },
    };
  }

  return (
    <>
      <AmountCards
        pay={{
          ...cardOf(legs.pay, t('youConvert'), 'ink'),
          onShare: (percent) => edit(withShare(draft, balanceOf(draft[legs.pay].id), percent)),
        }}
        receive={cardOf(legs.receive, t('youGet'), 'accent')}
        onFlip={() => edit(flipped(draft))}
      />
      {picking === 'asset' && (
        <PickerSheet
          title={t('coin')}
          selected={draft.asset.id}
          options={assets.map(({ id, symbol, name, paused }) => ({
            id,
            title: symbol,
            subtitle: name,
            mark: paused && <Badge label={t('paused')} tone="warn" />,
            leading: <CoinLogo asset={id} symbol={symbol} />,
            value: formatAmount(balanceOf(id)),
          }))}
          onPick={(picked) =>
            edit({ asset: assets.find(({ id }) => id === picked) ?? draft.asset })
          }
          onClose={close}
        />
      )}
      {picking === 'fiat' && (
        <PickerSheet
          title={t('currency')}
          selected={draft.fiat.id}
          options={currencies.map(({ code, name, nameZh }) => ({
            id: code,
            title: code,
            subtitle: language === 'zh' ? nameZh : name,
            leading: <CoinLogo asset={code} symbol={code} />,
            value: formatFiat(balanceOf(code), code),
          }))}
          onPick={(code) => edit({ fiat: currencyOf(code) })}
          onClose={close}
        />
      )}
    </>
  );
}
