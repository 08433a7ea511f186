import type { ReplyOf } from '@sycee/domain/api/endpoint';
import { discoverWallets } from '@sycee/domain/api/wallets';
import type { KeyTree, Slot } from '@sycee/domain/keys/derive';
import type { Api } from '../api/client';
import { MAX_ACCOUNTS } from '../vault/wallet-changes';

/** The search ends with the first round of this many indexes in which nothing further is used. */
const ROUND = 10;

export interface FoundAccount {
  slot: Slot;
  address: string;
  holdings: ReplyOf<typeof discoverWallets>['accounts'][number]['holdings'];
}

export interface Discovery {
  /** The first account, used or not, and every other that has been used. */
  found: FoundAccount[];
  /** False if the server or a chain did not answer. */
  complete: boolean;
}

const slotsOfRound = (round: number): Slot[] =>
  Array.from({ length: ROUND }, (_, at) => round * ROUND + at).flatMap((index) =>
    // At index 0 both styles are the same path.
    (['standard', 'ledger'] as const).slice(0, index + 1).map((style) => ({ style, index })),
  );

/** Only addresses leave the phone. */
export async function discoverAccounts(
  api: Pick<Api, 'call'>,
  tree: KeyTree,
  onProgress: (progress: { checked: number; total: number }) => void,
): Promise<Discovery> {
  const discovery: Discovery = { found: [], complete: true };
  let checked = 0;
  for (let round = 0; discovery.found.length < MAX_ACCOUNTS; round++) {
    const slots = slotsOfRound(round);
    const total = checked + slots.length;
    const accounts = [];
    for (const slot of slots) {
      onProgress({ checked: checked++, total });
      // Deriving blocks the thread, so let the progress bar draw in between.
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      accounts.push(tree.addresses(slot));
    }
    // An import needs no connection: a failed request ends the search with what it has found.
    const reply = await api.call(discoverWallets, { body: { accounts } }).catch(() => undefined);
    const found = slots.flatMap((slot, at) => {
      const { used = false, holdings = [] } = reply?.accounts[at] ?? {};
      return used || slot.index === 0 ? { slot, address: tree.addresses(slot).evm, holdings } : [];
    });
    discovery.found.push(...found.slice(0, MAX_ACCOUNTS - discovery.found.length));
    discovery.complete &&= reply?.unreachable.length === 0;
    if (!found.some(({ slot }) => slot.index > 0)) break;
  }
  return discovery;
}
