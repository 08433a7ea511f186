import { parseAddress } from '@sycee/domain/addresses/parse-address';
import { listPaidRecipients } from '@sycee/domain/api/ledger';
import { listRecipients } from '@sycee/domain/api/wallets';
import type { Chain } from '@sycee/domain/chains/chain';
import { orRefusal } from '@sycee/domain/errors';
import { useMemo } from 'react';
import { useActiveAccount } from '@/core/accounts/use-accounts';
import { useApi } from '@/core/api/hooks';
import { looksLikePublicId } from '@/core/contacts/recipient';
import { useContacts } from '@/core/contacts/use-contacts';

interface Known {
  recipient: string;
  name: string | null;
}

/** Sycee IDs, and this chain's addresses, that the user saved or paid from either side. */
export function useKnownRecipients(chain: Chain | undefined) {
  const params = { accountId: useActiveAccount().id };
  const contacts = useContacts();
  const own = useApi(
    listRecipients,
    { params, query: { chain: chain?.key ?? '' } },
    { enabled: Boolean(chain) },
  );
  const custodial = useApi(listPaidRecipients);
  const lists = useMemo(() => {
    const paid: Known[] = [
      ...(custodial.data ?? []),
      ...(own.data ?? []).map(({ address }) => ({ recipient: address, name: null })),
    ];
    const known = new Map<string, Known>();
    for (const entry of [...contacts, ...paid]) {
      const { recipient } = entry;
      const fits =
        looksLikePublicId(recipient) ||
        (chain && orRefusal(() => parseAddress(recipient, chain)) === recipient);
      if (fits && !known.has(recipient)) known.set(recipient, entry);
    }
    return { known: [...known.values()], paid: paid.map(({ recipient }) => recipient) };
  }, [contacts, own.data, custodial.data, chain]);
  return { ...lists, loading: own.isLoading || custodial.isLoading };
}
