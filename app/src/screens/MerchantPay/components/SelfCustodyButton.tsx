import { writePaymentRequest } from '@sycee/domain/addresses/write-payment-request';
import { listNetworks } from '@sycee/domain/api/custody';
import type { PublicOrder } from '@sycee/domain/api/merchant-orders';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { Button } from '@/components/Button';
import { useApi } from '@/core/api/hooks';
import { useChains } from '@/core/wallet/use-chains';
import { orderWords } from '@/locales/merchant-orders';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

/** Opens Send with the order's address. Renders nothing if its chain cannot carry the amount due. */
export function SelfCustodyButton({ order }: { order: PublicOrder }) {
  const t = useWords(orderWords);
  const { go } = useNavigator();
  const chain = useChains()?.find(({ key }) => key === order.chain);
  const token = useApi(listNetworks, undefined, { keep: true }).data?.find(
    (network) => network.asset === order.asset && network.chain === order.chain,
  );
  if (!chain || !token || !order.depositAddress) return null;
  const amount = orRefusal(() => parseAmount(order.due, token.decimals));
  if (amount instanceof SyceeError) return null;
  const recipient = writePaymentRequest({ chain, to: order.depositAddress, token, amount });
  return (
    <Button
      kind="secondary"
      label={t('payFromWallet')}
      onPress={() => go('Send', { side: 'self', recipient })}
    />
  );
}
