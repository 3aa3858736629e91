import { createContext, useId, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { useProvided } from '../useProvided.ts';

/** What each part failed with, if it did, in the order in which the parts appeared. */
type MessageByPart = Record<string, string | undefined>;

const Messages = createContext<StoreApi<MessageByPart> | undefined>(undefined);

/** Goes around a screen or a sheet, whose parts load apart but tend to fail together. */
export function FailedParts({ children }: { children: ReactNode }): ReactElement {
  const [messages] = useState(() => createStore<MessageByPart>(() => ({})));

  return <Messages value={messages}>{children}</Messages>;
}

/** Whether an earlier part has failed with the same message. */
export function useIsSaidAbove(message: string | undefined): boolean {
  const messages = useProvided(Messages);
  const thisPart = useId();

  useLayoutEffect(() => {
    messages.setState({ [thisPart]: message });
    return () => messages.setState({ [thisPart]: undefined });
  }, [messages, thisPart, message]);

  return useStore(messages, (byPart) => {
    const firstToSayIt = Object.keys(byPart).find((part) => byPart[part] === message) ?? thisPart;
    return message !== undefined && firstToSayIt !== thisPart;
  });
}
