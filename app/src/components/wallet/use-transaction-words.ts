import type { WalletTransaction } from '@sycee/domain/api/wallets';
import { ITEM_PREFIX, itemAsset } from '@sycee/domain/money/item-asset';
import { useContacts } from '@/core/contacts/use-contacts';
import { shortAddress } from '@/core/format/addresses';
import { formatAmount, formatMoney } from '@/core/format/numbers';
import { type AnyTransaction, isOnChain } from '@/core/wallet/use-activity';
import { activityWords } from '@/locales/activity';
import { useWords } from '@/locales/use-words';

const STATUS_TONES = { pending: 'warn', confirmed: 'up', failed: 'down' } as const;

function titleKey(transaction: AnyTransaction) {
  const plain = transaction.direction === 'in' ? 'received' : 'sent';
  if (isOnChain(transaction) && transaction.kind === 'call' && transaction.type === 'send')
    return 'call';
  const { type } = transaction;
  if (type !== 'send' && type !== 'receive' && type !== 'internal') return type;
  if (type === 'internal' || isOnChain(transaction)) return plain;
  return type === 'send' ? 'withdrawal' : 'deposit';
}

function getLogoAsset({ token: { chain, contract, asset }, itemId }: WalletTransaction) {
  return contract && itemId ? itemAsset({ chain, contract, itemId: BigInt(itemId) }).id : asset;
}

/** `NFT #7` for an NFT transfer on either side; undefined for any other transaction. */
function getItemLabel(transaction: AnyTransaction): string | undefined {
  const { symbol, tokenId } = transaction;
  if (!isOnChain(transaction)) return tokenId.startsWith(ITEM_PREFIX) ? symbol : undefined;
  return transaction.itemId ? `${symbol} #${shortAddress(transaction.itemId)}` : undefined;
}

/** How a transaction reads, in a list and on its receipt. */
export function useTransactionWords(transaction: AnyTransaction, format = formatAmount) {
  const t = useWords(activityWords);
  const { amount, direction, status, toRef, partyName, symbol } = transaction;
  const own = isOnChain(transaction) ? transaction : undefined;
  const amountText = formatMoney(amount, transaction, format);
  const hasSign = amount !== '0' && !amountText.startsWith('<');
  const sign = direction === 'in' ? '+' : '−';
  const cancelled =
    own?.failure === 'cancelled' ? 'cancelled' : own?.pending?.cancelling && 'cancelling';
  const contactName = useContacts().find(({ recipient }) => recipient === toRef)?.name;
  return {
    title: t(titleKey(transaction)),
    figure: getItemLabel(transaction) ?? (hasSign ? sign + amountText : amountText),
    status: t(cancelled || status),
    statusTone: STATUS_TONES[status],
    isContact: contactName !== undefined,
    party: contactName ?? partyName,
    logo: {
      asset: own ? getLogoAsset(own) : transaction.tokenId,
      symbol,
      chain: transaction.chain ?? undefined,
    },
  };
}
