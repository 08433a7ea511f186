import { listSessions, revokeSession } from '@sycee/domain/api/auth';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Section } from '@/components/Card';
import { IconDisc } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Badge, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { Loaded } from '@/components/states';
import { Text } from '@/components/Text';
import { useAction, useApi } from '@/core/api/hooks';
import { profileWords } from '@/locales/profile';
import { useDates, useWords } from '@/locales/use-words';

export function SessionsScreen() {
  const t = useWords(profileWords);
  const dates = useDates();
  const revoking = useAction(revokeSession, [listSessions]);
  const [ending, setEnding] = useState<{ id: string; device: string }>();
  return (
    <Screen title={t('sessions')}>
      <Text tone="muted">{t('sessionsLead')}</Text>
      <Loaded from={useApi(listSessions)}>
        {(sessions) =>
          sessions.map(({ id, deviceName: device, current, createdAt, waitsUntil }) => (
            <Section key={id}>
              <ListRow
                leading={<IconDisc of={Smartphone} tone={waitsUntil ? 'warn' : 'accent'} />}
                title={device}
                mark={current && <Badge label={t('thisPhone')} tone="accent" />}
                subtitle={t('signedInAt', { time: dates.formatTimestamp(createdAt) })}
                trailing={
                  !current && (
                    <IconButton
                      icon={LogOut}
                      tone="down"
                      label={t('endSession', { device })}
                      onPress={() => setEnding({ id, device })}
                    />
                  )
                }
              />
              {waitsUntil ? (
                <View className="px-3 pb-2">
                  <Notice tone="warn">
                    {t('unproved', { time: dates.formatTimestamp(waitsUntil) })}
                  </Notice>
                </View>
              ) : null}
            </Section>
          ))
        }
      </Loaded>
      {ending && (
        <ConfirmSheet
          danger
          title={t('endSession', ending)}
          text={t('endSessionText', ending)}
          confirmLabel={t('signOut')}
          onConfirm={() => revoking.mutateAsync({ params: { id: ending.id } })}
          onClose={() => setEnding(undefined)}
        />
      )}
    </Screen>
  );
}
