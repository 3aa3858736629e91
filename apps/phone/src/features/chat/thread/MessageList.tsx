import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Message } from '@studio/domain/chat/message';
import { dayOf, type Day } from '@studio/domain/time/calendar';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAccount } from '../../../accounts/hooks.ts';
import { Badge, EmptyState, space, useColors } from '../../../ui/index.ts';
import { FailedState } from '../../../ui/states.tsx';
import { useText } from '../text.ts';
import { useQueuedMessages } from '../unsent/hooks.ts';
import type { QueuedMessage } from '../unsent/outbox.ts';
import { useDayName } from '../useDayName.ts';
import { MessageOptions } from './MessageOptions.tsx';
import { MessageRow } from './MessageRow.tsx';
import { QueuedRow } from './QueuedRow.tsx';
import type { Thread } from './thread.ts';
import { useMarkRead } from './useMarkRead.ts';
import { useOlderMessages } from './useThread.ts';

/** Within this distance of the newest message, the list follows new ones. Further up, it stays put. */
const FOLLOWS_NEWEST = { autoscrollToTopThreshold: 120 };

type Entry = Message | QueuedMessage;

function DaySeparator({ day }: { day: Day }): ReactElement {
  return (
    <View style={styles.day}>
      <Badge label={useDayName(day)} />
    </View>
  );
}

interface MessageListProps {
  conversationId: string;
  thread: Thread;
  namesSenders: boolean;
}

export function MessageList({ conversationId, thread, namesSenders }: MessageListProps): ReactElement {
  const t = useText();
  const colors = useColors();
  const { id: myId, timeZone } = useAccount();
  const list = useRef<FlashListRef<Entry>>(null);
  const older = useOlderMessages(conversationId);
  const [chosen, setChosen] = useState<Message>();
  useMarkRead(conversationId, thread);

  // A message can reach the thread before the reply to its own send does.
  const queued = useQueuedMessages(conversationId).filter(
    ({ id }) => !thread.items.some((sent) => sent.id === id),
  );
  const entries: Entry[] = [...[...queued].reverse(), ...thread.items];

  const newestQueuedId = queued.at(-1)?.id;
  useEffect(() => {
    if (newestQueuedId) list.current?.scrollToOffset({ offset: 0 });
  }, [newestQueuedId]);

  function loadOlder(): void {
    const oldest = thread.items.at(-1);
    if (oldest && thread.hasMore && !older.isPending) older.mutate(oldest.position);
  }

  function renderEntry({ item, index }: { item: Entry; index: number }): ReactElement {
    const previous = entries[index + 1];
    const day = dayOf(item.createdAt, timeZone);
    const startsDay = !previous || dayOf(previous.createdAt, timeZone) !== day;
    const previousSender = !startsDay && 'position' in previous ? previous.senderName : undefined;

    return (
      <View>
        {startsDay && <DaySeparator day={day} />}
        {'position' in item ? (
          <MessageRow
            message={item}
            showsSender={namesSenders && item.senderName !== previousSender}
            isSeen={item.senderId === myId && item.position <= thread.seenPosition}
            onLongPress={setChosen}
          />
        ) : (
          <QueuedRow message={item} />
        )}
      </View>
    );
  }

  if (entries.length === 0)
    return <EmptyState icon={MessageCircle} title={t('noMessages')} hint={t('noMessagesHint')} />;

  return (
    <>
      <FlashList
        ref={list}
        inverted
        data={entries}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => entry.type}
        renderItem={renderEntry}
        onEndReached={loadOlder}
        maintainVisibleContentPosition={FOLLOWS_NEWEST}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListFooterComponent={
          <>
            {older.isPending && <ActivityIndicator color={colors.muted} style={styles.day} />}
            {older.error && <FailedState error={older.error} onRetry={loadOlder} />}
          </>
        }
      />
      {chosen && <MessageOptions message={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingVertical: space.sm },
  day: { alignItems: 'center', paddingTop: space.md, paddingBottom: space.xs },
});
