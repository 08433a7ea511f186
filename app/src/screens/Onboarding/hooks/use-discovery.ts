import { FIRST_SLOT, keyTree, type Slot } from '@sycee/domain/keys/derive';
import { keySourceOf, type Secret } from '@sycee/domain/keys/secret';
import { useEffect, useEffectEvent, useState } from 'react';
import { type Discovery, discoverAccounts } from '@/core/accounts/discover-accounts';
import { useServices } from '@/core/services-context';
import { useTask } from '@/core/use-task';

export function useDiscovery(secret: Secret, onDone: (slots: Slot[]) => unknown) {
  const { api, device } = useServices();
  const saving = useTask();
  const [progress, setProgress] = useState({ checked: 0, total: 1 });
  const [discovery, setDiscovery] = useState<Discovery>();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const chosen = discovery?.found.filter(({ address }) => !leftOut.includes(address)) ?? [];

  const search = useEffectEvent(async (): Promise<Discovery> => {
    const tree = keyTree(await keySourceOf(secret, device.crypto.pbkdf2Sha512));
    return discoverAccounts(api, tree, setProgress);
  });

  const settle = useEffectEvent((result: Discovery) => {
    setDiscovery(result);
    // A mistyped passphrase gives a valid, empty wallet, so its address is always shown first.
    if (secret.kind === 'phrase' && secret.passphrase !== '') return;
    if (result.complete && result.found.length === 1) saving.run(() => onDone([FIRST_SLOT]));
  });

  const searching = discovery === undefined;
  useEffect(() => {
    if (!searching) return;
    let wanted = true;
    search().then((result) => wanted && settle(result));
    return () => {
      wanted = false;
    };
  }, [searching]);

  return {
    progress,
    discovery,
    chosen,
    saving,
    choose: (address: string, on: boolean) =>
      setLeftOut(on ? leftOut.filter((other) => other !== address) : [...leftOut, address]),
    searchAgain: () => setDiscovery(undefined),
    add: () => saving.run(() => onDone(chosen.map(({ slot }) => slot))),
  };
}
