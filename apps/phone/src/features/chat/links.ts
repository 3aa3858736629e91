import type { ChatNoticeKind } from '@studio/domain/notifications/kinds';
import Handshake from 'lucide-react-native/icons/handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import type { Link, OpenRecord } from '../../navigation/links.ts';

export const openChat: OpenRecord = (navigation, conversationId) =>
  navigation.navigate('Chat', { conversationId });

export const chatNoticeTargets: Record<ChatNoticeKind, OpenRecord> = {
  message: openChat,
  quick_question: openChat,
  question_answered: openChat,
  lead_assigned: openChat,
  sales_reminder: openChat,
  follow_up: openChat,
  reply_failed: openChat,
};

export const contactPublisherLink: Link = {
  label: { en: 'Contact the publisher', ar: 'مراسلة الناشر' },
  icon: Send,
  open: (navigation) => navigation.navigate('ChatWith', { kind: 'publisher' }),
};

/** Everyone that a client can write to. */
export const clientChatLinks: Link[] = [
  {
    label: { en: 'Message the studio', ar: 'مراسلة الاستوديو' },
    icon: MessageCircle,
    open: (navigation) => navigation.navigate('ChatWith', { kind: 'client' }),
  },
  contactPublisherLink,
  {
    label: { en: 'Message sales', ar: 'مراسلة المبيعات' },
    icon: Handshake,
    open: (navigation) => navigation.navigate('ChatWith', { kind: 'sales' }),
  },
];
