import { getMe, updateMe } from '@sycee/domain/api/auth';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/Button';
import { NameForm } from '@/components/NameForm';
import { Sheet } from '@/components/sheet/Sheet';
import { Skeleton } from '@/components/states';
import { Text } from '@/components/Text';
import { OwnIdCard } from '@/components/wallet/OwnIdCard';
import { useAction, useMe } from '@/core/api/hooks';
import { profileWords } from '@/locales/profile';
import { useWords } from '@/locales/use-words';

export function ProfileHeader() {
  const t = useWords(profileWords);
  const me = useMe();
  const updating = useAction(updateMe, [getMe]);
  const [renaming, setRenaming] = useState(false);
  if (!me) return <Skeleton rows={2} />;

  const close = () => setRenaming(false);
  const rename = (displayName: string) =>
    updating.mutateAsync({ body: { displayName } }).then(close);
  return (
    <>
      <View className="flex-row items-center gap-3.5 pr-1.5">
        <Avatar name={me.displayName} size={60} />
        <View className="min-w-0 flex-1">
          <Text size="button" numberOfLines={2}>
            {me.displayName}
          </Text>
          <Text size="label" tone="muted" numberOfLines={1} ellipsizeMode="middle">
            {me.email}
          </Text>
        </View>
        <IconButton
          icon={Pencil}
          tone="accent"
          label={t('editName')}
          onPress={() => setRenaming(true)}
        />
      </View>
      <OwnIdCard label={t('syceeId')} />
      {renaming && (
        <Sheet title={t('editName')} onClose={close}>
          <NameForm
            label={t('displayName')}
            hint={t('displayNameHint')}
            name={me.displayName}
            onSave={rename}
          />
        </Sheet>
      )}
    </>
  );
}
