import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { useChatAction } from '@/core/chat/use-chat';
import { chatWords } from '@/locales/chat';
import { useWords } from '@/locales/use-words';
import type { SheetProps } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';
import { PeoplePicker } from './components/PeoplePicker';
import type { Person } from './hooks/use-people';

export function NewChatSheet({ params, onClose }: SheetProps<'NewChat'>) {
  const t = useWords(chatWords);
  const { go } = useNavigator();
  const opening = useChatAction(async (chat, { publicId }: Person) =>
    go('Conversation', { id: await chat.openDirect(publicId) }),
  );
  return (
    <Sheet title={t('newChat')} onClose={onClose} scroll={false}>
      <PeoplePicker initialText={params?.publicId} onPick={opening.mutate}>
        <ErrorNotice error={opening.error} />
      </PeoplePicker>
    </Sheet>
  );
}
