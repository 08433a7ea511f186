import { groupPublicId } from '@sycee/domain/public-id';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ScanButton } from '@/components/sheet/ScanSheet';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useActiveAccount } from '@/core/accounts/use-accounts';
import { useMe } from '@/core/api/hooks';
import { shortAddress } from '@/core/format/addresses';
import { useWords } from '@/locales/use-words';
import { walletWords } from '@/locales/wallet';
import { useNavigator } from '@/navigation/use-navigator';
import { useOpenLink } from '@/navigation/use-open-link';
import type { Side } from '@/stores/settings';

export function AccountButton({ side }: { side: Side }) {
  const t = useWords(walletWords);
  const { go } = useNavigator();
  const account = useActiveAccount();
  const me = useMe();
  const name = side === 'self' ? account.name : t('myAccount');
  const handle =
    side === 'self'
      ? shortAddress(account.keys.evm)
      : t('idIs', { id: groupPublicId(me?.publicId ?? '') });
  return (
    <Tap
      accessibilityHint={t('opensAccounts')}
      className="max-w-full flex-row items-center gap-3 self-start"
      onPress={() => go('Accounts')}
    >
      <Avatar name={name} size={40} />
      <View className="min-w-0 shrink">
        <Text size="label" tone="muted" numberOfLines={1}>
          {handle}
        </Text>
        <View className="flex-row items-center gap-1">
          <Text size="button" numberOfLines={1} className="shrink">
            {name}
          </Text>
          <Icon of={ChevronDown} tone="muted" size={18} />
        </View>
      </View>
    </Tap>
  );
}

export function HeaderActions() {
  const t = useWords(walletWords);
  const { go } = useNavigator();
  const openLink = useOpenLink();
  return (
    <>
      <ScanButton onCode={openLink} />
      <IconButton icon={Search} label={t('findToken')} onPress={() => go('TokenSearch')} />
    </>
  );
}
