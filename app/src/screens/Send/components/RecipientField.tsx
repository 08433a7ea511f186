import { hasCode } from '@sycee/domain/errors';
import BookUser from 'lucide-react-native/icons/book-user';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/Button';
import { Chip } from '@/components/choices';
import { addressInputProps, Field } from '@/components/fields';
import { PickerSheet } from '@/components/sheet/PickerSheet';
import { ScanButton } from '@/components/sheet/ScanSheet';
import { looksLikePublicId, shortRecipient } from '@/core/contacts/recipient';
import { useServices } from '@/core/services-context';
import { sendWords } from '@/locales/send';
import { useWords } from '@/locales/use-words';
import { useOpenLink } from '@/navigation/use-open-link';
import { useKnownRecipients } from '../hooks/use-known-recipients';
import type { SendState } from '../hooks/use-send';

export function RecipientField({ send }: { send: SendState }) {
  const t = useWords(sendWords);
  const { device } = useServices();
  const [isPickingContact, setPickingContact] = useState(false);
  const { draft, intent, change, takeRequest, recipientError } = send;
  const openLink = useOpenLink(takeRequest);
  const chain = intent.rail?.chain;
  const options = useKnownRecipients(chain)
    .known.filter(({ recipient }) => draft.side === 'custodial' || !looksLikePublicId(recipient))
    .map(({ recipient, name }) => ({
      id: recipient,
      title: name ?? shortRecipient(recipient),
      subtitle: name ? shortRecipient(recipient) : t('recent'),
      leading: <Avatar name={name ?? recipient.slice(-1)} size={40} />,
    }));

  function type(recipient: string) {
    change({ recipient, switchedTo: undefined });
    if (/^\s*[a-z]{3,}:/i.test(recipient)) openLink(recipient);
  }

  if (draft.toOwnSide) {
    const clear = (
      <IconButton
        icon={X}
        tone="muted"
        label={t('clear')}
        onPress={() => change({ toOwnSide: false })}
      />
    );
    return (
      <Field
        readOnly
        label={t('to')}
        value={send.ownSideName}
        error={recipientError}
        trailing={!send.recipientFixed && clear}
      />
    );
  }
  return (
    <View>
      <Field
        label={t('to')}
        placeholder={
          draft.side === 'self' ? t('address', { chain: chain?.name ?? '' }) : t('addressOrId')
        }
        {...addressInputProps}
        value={draft.recipient}
        onChangeText={type}
        error={recipientError}
        hint={send.partyName}
        trailing={
          <>
            <IconButton
              icon={BookUser}
              tone="accent"
              label={t('contacts')}
              onPress={() => setPickingContact(true)}
            />
            <ScanButton tone="accent" onCode={openLink} />
          </>
        }
      />
      <View className="flex-row flex-wrap gap-x-2">
        {!draft.recipient && (
          <Chip label={t('paste')} onPress={() => device.clipboard.read().then(type)} />
        )}
        {!draft.recipient && send.canMove && (
          <Chip label={send.ownSideName} onPress={() => change({ toOwnSide: true })} />
        )}
        {hasCode(recipientError, 'id_needs_custodial') && (
          <Chip label={t('useCustodial')} onPress={() => takeRequest(draft.recipient)} />
        )}
      </View>
      {isPickingContact && (
        <PickerSheet
          title={t('contacts')}
          options={options}
          empty={{ icon: BookUser, text: t('noRecipients') }}
          onPick={type}
          onClose={() => setPickingContact(false)}
        />
      )}
    </View>
  );
}
