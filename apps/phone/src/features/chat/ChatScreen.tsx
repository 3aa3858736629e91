import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Chat } from './Chat.tsx';

export function ChatScreen({ route }: StaticScreenProps<{ conversationId: string }>): ReactElement {
  const { conversationId } = route.params;

  return <Chat key={conversationId} conversationId={conversationId} />;
}
