import type { KeyedMember } from '@sycee/domain/chat/epoch-key';
import { safetyNumber } from '@sycee/domain/chat/safety-number';
import { groupPublicId } from '@sycee/domain/public-id';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMe } from '@/core/api/hooks';
import { useIdentity } from '@/core/auth/use-identity';
import { standingOf } from '@/core/chat/pins';
import { useChatAction, useChatState } from '@/core/chat/use-chat';
import { peopleWords } from '@/locales/chat-people';
import { useWords } from '@/locales/use-words';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Section } from '../Card';
import { Hero } from '../Hero';
import { SwitchRow } from '../ListRow';
import { Notice } from '../Notice';
import { Sheet } from '../sheet/Sheet';
import { Text } from '../Text';

interface SafetySheetProps {
  member: KeyedMember;
  /** What else can be done with this person. */
  children?: ReactNode;
  onClose(): void;
}

export function SafetySheet({ member, children, onClose }: SafetySheetProps) {
  const t = useWords(peopleWords);
  const [me, identity] = [useMe(), useIdentity()];
  const standing = useChatState(({ pins }) => standingOf(pins, member));
  const trusting = useChatAction((chat, verified: boolean) => chat.trust(member, verified));
  const name = member.displayName;
  const groups = me && identity ? safetyNumber({ ...identity, id: me.id }, member) : [];
  const accept = (
    <Button label={t('acceptKey')} onPress={() => trusting.mutate(false, { onSuccess: onClose })} />
  );

  return (
    <Sheet title={t('safetyNumber')} onClose={onClose} footer={standing === 'changed' && accept}>
      <Hero
        picture={<Avatar name={name} size={56} />}
        figure={name}
        caption={groupPublicId(member.publicId)}
      />
      {standing === 'changed' && <Notice tone="warn">{t('safetyChanged', { name })}</Notice>}
      <Section>
        <View role="group" aria-label={t('safetyNumber')} className="gap-2 py-3">
          {[0, 4, 8].map((from) => (
            <Text key={from} size="button" tabular center>
              {groups.slice(from, from + 4).join('\u2002')}
            </Text>
          ))}
        </View>
        {standing !== 'changed' && (
          <SwitchRow
            title={t('compared')}
            on={standing === 'verified'}
            onChange={trusting.mutate}
          />
        )}
      </Section>
      <Text size="label" tone="muted" center>
        {t('safetyText', { name })}
      </Text>
      {children}
    </Sheet>
  );
}
