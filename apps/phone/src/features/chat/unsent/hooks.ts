import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { serverNow } from '../../../accounts/clock.ts';
import { useAccount } from '../../../accounts/hooks.ts';
import { useDevice } from '../../../device/device.ts';
import type { LocalFile } from '../../../device/files.ts';
import { keptNameOf } from './keptFile.ts';
import type { QueuedMessage } from './outbox.ts';
import { useUnsent } from './UnsentProvider.tsx';

export interface Composed extends Pick<QueuedMessage, 'type' | 'voiceSeconds'> {
  body?: string;
  file?: LocalFile;
}

export function useQueuedMessages(conversationId: string): QueuedMessage[] {
  return useStore(
    useUnsent().outbox,
    useShallow(({ queue }) => queue.filter((message) => message.conversationId === conversationId)),
  );
}

export function useQueueMessage(conversationId: string): (composed: Composed) => Promise<void> {
  const account = useAccount();
  const { files } = useDevice();
  const { outbox } = useUnsent();

  return async ({ file, body = '', ...composed }) => {
    const createdAt = serverNow(account);
    const message = { ...composed, id: randomUUID(), conversationId, body, fileSize: file?.size, createdAt };

    if (file) await files.keep(file, keptNameOf(message));
    outbox.setState(({ queue }) => ({ queue: [...queue, message] }));
  };
}

export function useDraft(conversationId: string): [string, (text: string) => void] {
  const { drafts } = useUnsent();
  const draft = useStore(drafts, (byConversation) => byConversation[conversationId] ?? '');

  return [draft, (text) => drafts.setState({ [conversationId]: text || undefined })];
}
