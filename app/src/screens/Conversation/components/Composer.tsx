import { MAX_TEXT_LENGTH } from '@sycee/domain/chat/limits';
import { hasCode } from '@sycee/domain/errors';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Input } from '@/components/fields';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { formatCountdown } from '@/core/format/dates';
import { useServices } from '@/core/services-context';
import { chatWords } from '@/locales/chat';
import { useErrorText, useWords } from '@/locales/use-words';
import { useComposer } from '../hooks/use-composer';
import { AttachSheet } from './AttachSheet';

function SendButton({ disabled, onPress }: { disabled?: boolean; onPress(): void }) {
  const t = useWords(chatWords);
  return (
    <Tap
      aria-label={t('send')}
      disabled={disabled}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center"
    >
      <View
        className={`h-9 w-9 items-center justify-center rounded-full bg-accent ${disabled ? 'opacity-40' : 'opacity-100'}`}
      >
        <Icon of={ArrowUp} tone="on-accent" />
      </View>
    </Tap>
  );
}

function Problem({ error }: { error: unknown }) {
  const t = useWords();
  const { device } = useServices();
  const text = useErrorText()(error);
  const refused = hasCode(error, 'camera_denied', 'microphone_denied', 'location_denied');
  if (!text) return null;
  return (
    <View className="px-5 pt-2">
      <Notice
        tone="down"
        action={
          refused ? { label: t('openSettings'), onPress: () => device.openSettings() } : undefined
        }
      >
        {text}
      </Notice>
    </View>
  );
}

export function Composer({ id, carriesMoney }: { id: string; carriesMoney: boolean }) {
  const t = useWords(chatWords);
  const { draft, error, type, sendText, send, recorder } = useComposer(id);
  const [attaching, setAttaching] = useState(false);
  const excess = draft.trim().length - MAX_TEXT_LENGTH;

  const recording = recorder.elapsedMs !== undefined && (
    <>
      <IconButton
        icon={Trash}
        tone="down"
        label={t('discardRecording')}
        onPress={recorder.discard}
      />
      <View className="min-h-[46px] flex-1 flex-row items-center gap-2.5 rounded-xl bg-well px-4">
        <View className="h-2.5 w-2.5 rounded-full bg-down" />
        <Text className="flex-1">{t('recording')}</Text>
        <Text tone="muted" tabular>
          {formatCountdown(recorder.elapsedMs)}
        </Text>
      </View>
      <SendButton onPress={recorder.finish} />
    </>
  );
  const writing = (
    <>
      <IconButton
        icon={CirclePlus}
        tone="muted"
        label={t('attach')}
        onPress={() => setAttaching(true)}
      />
      <View className="flex-1 rounded-xl border border-well bg-well px-3.5 web:focus-within:border-accent">
        <Input
          multiline
          aria-label={t('message')}
          placeholder={t('message')}
          value={draft}
          onChangeText={type}
          className="max-h-32 py-3 web:[field-sizing:content]"
        />
      </View>
      {draft.trim() ? (
        <SendButton disabled={excess > 0} onPress={sendText} />
      ) : (
        <IconButton icon={Mic} tone="muted" label={t('record')} onPress={recorder.start} />
      )}
    </>
  );

  return (
    <>
      <Problem error={excess > 0 ? t('tooLong', { excess }) : error} />
      <View className="flex-row items-end gap-1 px-2.5 pt-2 pb-3">{recording || writing}</View>
      {attaching && (
        <AttachSheet
          id={id}
          carriesMoney={carriesMoney}
          onCompose={send}
          onClose={() => setAttaching(false)}
        />
      )}
    </>
  );
}
