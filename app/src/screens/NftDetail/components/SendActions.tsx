import type { NftDetail } from '@sycee/domain/api/nfts';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useActiveAccount } from '@/core/accounts/use-accounts';
import { useOnline } from '@/core/api/hooks';
import { useNftChains } from '@/core/nfts/use-nfts';
import { nftWords } from '@/locales/nfts';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import type { Side } from '@/stores/settings';

export function SendActions({ nft, side }: { nft: NftDetail; side: Side }) {
  const t = useWords(nftWords);
  const { go } = useNavigator();
  const accountId = useActiveAccount().id;
  const isOnline = useOnline();
  const hasCustody = useNftChains('custodial').data?.some(({ key }) => key === nft.chain);
  const { asset, pendingSendId } = nft;

  if (pendingSendId) {
    const openReceipt = () => go('Transaction', { id: pendingSendId, accountId });
    return (
      <Notice tone="warn" action={{ label: t('view'), onPress: openReceipt }}>
        {t('sendPending')}
      </Notice>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-3">
      {hasCustody && isOnline && (
        <Button
          kind="secondary"
          className="grow"
          label={t(side === 'self' ? 'moveToCustody' : 'withdraw')}
          onPress={() => go('NftSend', { asset, side, toOwnSide: true })}
        />
      )}
      <Button
        needsConnection
        className="min-w-24 grow"
        label={t('send')}
        onPress={() => go('NftSend', { asset, side })}
      />
    </View>
  );
}
