import type { WalletTransaction } from '@sycee/domain/api/wallets';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { activityWords } from '@/locales/activity';
import { useWords } from '@/locales/use-words';
import { walletWords } from '@/locales/wallet';
import type { Remedy } from '../hooks/use-remedy';
import { RemedySheet } from './RemedySheet';

export function OnChainStatus({
  transaction,
  accountId,
}: {
  transaction: WalletTransaction;
  accountId: string;
}) {
  const t = useWords(activityWords);
  const unverified = useWords(walletWords)('unverifiedWarning');
  const [remedy, setRemedy] = useState<Remedy>();
  const { failure, pending, token, kind } = transaction;
  return (
    <>
      {kind === 'transfer' && !token.verified && <Notice tone="warn">{unverified}</Notice>}
      {failure && failure !== 'cancelled' && <Notice tone="warn">{t(failure)}</Notice>}
      {pending && pending.missingNonce !== null && (
        <Notice tone="warn" action={{ label: t('unblock'), onPress: () => setRemedy('unblock') }}>
          {t('blocked')}
        </Notice>
      )}
      {pending?.replaceable && (
        <View className="flex-row gap-3">
          <Button
            small
            kind="secondary"
            className="flex-1"
            label={t('speedUp')}
            onPress={() => setRemedy('speedUp')}
          />
          {!pending.cancelling && (
            <Button
              small
              kind="danger"
              className="flex-1"
              label={t('cancelSend')}
              onPress={() => setRemedy('cancelSend')}
            />
          )}
        </View>
      )}
      {pending && remedy && (
        <RemedySheet
          remedy={remedy}
          transaction={transaction}
          accountId={accountId}
          onClose={() => setRemedy(undefined)}
        />
      )}
    </>
  );
}
