import { listWalletTransactions } from '@sycee/domain/api/wallets';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import { useApi } from '@/core/api/hooks';
import { useServices } from '@/core/services-context';
import { broadcast, forgetSend, type SignedSend, unansweredSendsOf } from '@/core/wallet/broadcast';
import { useChainName } from '@/core/wallet/use-chains';
import { useWords } from '@/locales/use-words';
import { walletWords } from '@/locales/wallet';
import { useNavigator } from '@/navigation/use-navigator';

function Unanswered({ send }: { send: SignedSend }) {
  const t = useWords(walletWords);
  const services = useServices();
  const chainName = useChainName();
  const { go } = useNavigator();
  const [settling, setSettling] = useState(false);
  const { accountId, chain, hash } = send;
  const history = useApi(listWalletTransactions, { params: { accountId }, query: { chain } });
  const arrived = history.data?.items.some(({ txHash }) => txHash === hash);
  useEffect(() => {
    if (arrived) forgetSend(services, hash);
  }, [arrived, services, hash]);
  const again = useMutation({
    mutationFn: () => broadcast(services, send),
    onSuccess: ({ id }) => go('Transaction', { id, accountId }),
  });

  if (arrived !== false) return null;
  const footer = (
    <>
      <Button
        needsConnection
        label={t('sendAgain')}
        busy={again.isPending}
        onPress={again.mutate}
      />
      <Button
        kind="secondary"
        label={t('discard')}
        disabled={again.isPending}
        onPress={() => forgetSend(services, hash)}
      />
    </>
  );
  return (
    <>
      <Notice tone="warn" action={{ label: t('settle'), onPress: () => setSettling(true) }}>
        {t('unanswered', { chain: chainName(chain) })}
      </Notice>
      {settling && (
        <Sheet
          short
          title={t('unansweredTitle')}
          onClose={() => setSettling(false)}
          footer={footer}
        >
          <Text weight="semibold" center>
            {send.summary}
          </Text>
          <Text tone="muted" center>
            {t('unansweredHelp')}
          </Text>
          <ErrorNotice error={again.error} />
        </Sheet>
      )}
    </>
  );
}

/** A send whose reply was lost: cleared once it shows in the history, else the user decides. */
export function UnansweredSendNotice() {
  const { sends } = useStore(unansweredSendsOf(useServices()));
  return sends.map((send) => <Unanswered key={send.hash} send={send} />);
}
