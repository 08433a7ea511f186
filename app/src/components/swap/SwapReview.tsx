import type { SwapTermsView } from '@sycee/domain/api/swaps';
import { View } from 'react-native';
import { useActiveAccount } from '@/core/accounts/use-accounts';
import { groupAddress } from '@/core/format/addresses';
import type { PlannedPayment } from '@/core/swaps/use-payment-plan';
import { useChainName } from '@/core/wallet/use-chains';
import { useWorth } from '@/core/wallet/use-worth';
import { swapWords } from '@/locales/swap';
import { useWords } from '@/locales/use-words';
import { Card, Detail } from '../Card';
import { Hero } from '../Hero';
import { Text } from '../Text';
import { PairLogos } from './PairLogos';
import { RouteNote } from './RouteNote';
import { TermsDetails } from './TermsDetails';
import { formatTokenAmount, useSwapText } from './use-swap-text';

function AddressLine({ label, address }: { label: string; address: string }) {
  return (
    <View role="group" aria-label={label} className="gap-0.5">
      <Text size="label" tone="muted">
        {label}
      </Text>
      <Text size="label" weight="medium">
        {groupAddress(address)}
      </Text>
    </View>
  );
}

export function SwapReview({ terms, payment }: { terms: SwapTermsView; payment?: PlannedPayment }) {
  const t = useWords(swapWords);
  const getChainName = useChainName();
  const getWorth = useWorth();
  const account = useActiveAccount();
  const { describeAmount } = useSwapText();
  const { from, to, amountIn, amountOut, addresses } = terms;
  return (
    <>
      <Hero
        picture={<PairLogos terms={terms} />}
        figure={formatTokenAmount(amountOut, to)}
        caption={getWorth(to.asset, amountOut)}
      />
      <Card>
        <Detail label={t('youPay')} value={describeAmount(amountIn, from)} />
        <Detail label={t('account')} value={addresses ? account.name : t('custodial')} />
        <TermsDetails terms={terms} payment={payment} />
      </Card>
      <RouteNote kind={addresses ? 'reserves' : 'ledger'} />
      {addresses && from.chain && to.chain ? (
        <Card>
          <AddressLine
            label={t('depositAddress', { chain: getChainName(from.chain) })}
            address={addresses.deposit}
          />
          <AddressLine
            label={t('recipientAddress', { chain: getChainName(to.chain) })}
            address={addresses.recipient}
          />
        </Card>
      ) : null}
    </>
  );
}
