import type { StaticScreenProps } from '@react-navigation/native';
import type { RequestOf } from '@studio/domain/api/endpoint';
import { openConversation } from '@studio/domain/chat/endpoints';
import { openSalesThread } from '@studio/domain/salesInbox/endpoints';
import type { ReactElement } from 'react';
import { useAccount } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import { LoadingScreen } from '../../ui/index.ts';
import { Chat } from './Chat.tsx';

type ChatWithProps = StaticScreenProps<{
  kind: RequestOf<typeof openConversation>['kind'] | 'sales';
  /** The colleague, the client or the episode. A client leaves it out to mean themselves. */
  subjectId?: string;
}>;

/** For a chat whose id is not known, and which may not have been started yet. */
export function ChatWithScreen({ route }: ChatWithProps): ReactElement {
  const { clientId } = useAccount();
  const { kind, subjectId = clientId ?? '' } = route.params;

  // Opening is safe to repeat, and as a read its answer is saved, so the chat opens offline next time.
  const chat = useRead(openConversation, kind === 'sales' ? null : { kind, subjectId });
  const salesThread = useRead(openSalesThread, kind === 'sales' ? { clientId: subjectId } : null);
  const opened = kind === 'sales' ? salesThread : chat;

  if (opened.data) return <Chat key={opened.data.id} conversationId={opened.data.id} />;

  return <LoadingScreen error={opened.error} />;
}
