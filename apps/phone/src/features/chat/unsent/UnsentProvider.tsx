import { CHAT_UPLOADS } from '@studio/domain/chat/message';
import { sendMessage } from '@studio/domain/chat/messageEndpoints';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useAccount } from '../../../accounts/hooks.ts';
import { accountStorageKey } from '../../../accounts/savedAccounts.ts';
import { useApi } from '../../../api/api.ts';
import { uploadFile } from '../../../api/uploadFile.ts';
import { useDevice } from '../../../device/device.ts';
import type { Storage } from '../../../device/storage.ts';
import { useProvided } from '../../../useProvided.ts';
import { changeThread, withSent } from '../thread/thread.ts';
import { keptFileOf, keptNameOf } from './keptFile.ts';
import { outboxKeyOf, runOutbox, type Outbox, type QueuedMessage } from './outbox.ts';

interface Unsent {
  outbox: Outbox;
  /** By conversation id. */
  drafts: StoreApi<Record<string, string | undefined>>;
}

const UnsentContext = createContext<Unsent | undefined>(undefined);

export function useUnsent(): Unsent {
  return useProvided(UnsentContext);
}

function savedStore<State>(storage: Storage, name: string, initial: State): StoreApi<State> {
  return createStore(persist(() => initial, { name, storage: createJSONStorage(() => storage) }));
}

/** Keeps one account's drafts and queued messages on the phone, and sends the queued ones when it can. */
export function UnsentProvider({ children }: { children: ReactNode }): ReactElement {
  const api = useApi();
  const client = useQueryClient();
  const { id: accountId } = useAccount();
  const { files, storage } = useDevice();

  const [unsent] = useState<Unsent>(() => ({
    outbox: savedStore<{ queue: QueuedMessage[] }>(storage, outboxKeyOf(accountId), { queue: [] }),
    drafts: savedStore(storage, accountStorageKey(accountId, 'drafts'), {}),
  }));

  useEffect(() => {
    async function deliver(message: QueuedMessage): Promise<void> {
      const { id, conversationId, type, body, voiceSeconds } = message;

      if (type !== 'text') {
        const target = { id, purpose: CHAT_UPLOADS[type], refId: conversationId };
        await uploadFile(api, files, keptFileOf(files, message), target);
      }

      const mediaId = type === 'text' ? undefined : id;
      const sent = await api.call(sendMessage, { id, conversationId, type, body, mediaId, voiceSeconds });
      changeThread(client, conversationId, (thread) => withSent(thread, sent));
      if (mediaId) files.discard(keptNameOf(message));
    }

    return runOutbox(unsent.outbox, api.connection, deliver);
  }, [api, client, files, unsent]);

  return <UnsentContext value={unsent}>{children}</UnsentContext>;
}
