import { conversationUpdated } from '@sycee/domain/api/chat';
import { getCertification } from '@sycee/domain/api/chat-certification';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRunningChat } from '@/core/chat/use-chat';
import { useLivePackets } from '@/core/chat/use-packet';
import {
  CertificationQueueRow,
  CertificationQueueScreen,
} from '@/screens/CertificationQueueScreen';
import { ChatDetailsScreen } from '@/screens/ChatDetails/ChatDetailsScreen';
import { ChatPaymentSheet } from '@/screens/ChatPayment/ChatPaymentSheet';
import { ChatsScreen, UnreadTotal } from '@/screens/Chats/ChatsScreen';
import { ConversationScreen } from '@/screens/Conversation/ConversationScreen';
import { AddMembersSheet, NewGroupSheet } from '@/screens/NewChat/GroupSheets';
import { NewChatSheet } from '@/screens/NewChat/NewChatSheet';
import { RedPacketSheet } from '@/screens/RedPacket/RedPacketSheet';
import type { AppFeature } from './app-feature';

declare module '@/navigation/routes' {
  interface Routes {
    Chats: undefined;
    Conversation: { id: string };
    ChatDetails: { id: string };
    CertificationQueue: undefined;
    NewChat: { publicId: string } | undefined;
    NewGroup: undefined;
    AddMembers: { id: string };
    ChatPayment: { id: string; kind: 'transfer' | 'redpacket' };
    /** With `claim`, opening it takes a share. */
    RedPacket: { id: string; greeting?: string; claim?: boolean };
  }
}

function ChatBackground() {
  useRunningChat();
  useLivePackets();
  return null;
}

export const chatFeature: AppFeature = {
  tab: {
    name: 'Chats',
    title: { en: 'Chats', zh: '聊天' },
    icon: MessageCircle,
    Screen: ChatsScreen,
    Badge: UnreadTotal,
  },
  screens: {
    Conversation: ConversationScreen,
    ChatDetails: ChatDetailsScreen,
    CertificationQueue: CertificationQueueScreen,
  },
  sheets: {
    NewChat: NewChatSheet,
    NewGroup: NewGroupSheet,
    AddMembers: AddMembersSheet,
    ChatPayment: ChatPaymentSheet,
    RedPacket: RedPacketSheet,
  },
  Background: ChatBackground,
  ConsoleRows: CertificationQueueRow,
  refreshes: [{ on: conversationUpdated, endpoints: [getCertification] }],
  openTransaction: ({ type, reference }) =>
    type === 'redpacket' && reference ? ['RedPacket', { id: reference }] : undefined,
};
