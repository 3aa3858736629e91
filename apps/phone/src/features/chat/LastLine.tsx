import type { ConversationSummary } from '@studio/domain/chat/conversation';
import { previewOf } from '@studio/domain/chat/message';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../accounts/hooks.ts';
import { directionOf } from '../../language/directionOf.ts';
import { Inline, Text } from '../../ui/index.ts';
import type { ColorName } from '../../ui/theme.ts';
import { useText } from './text.ts';
import { useDraft, useQueuedMessages } from './unsent/hooks.ts';

/** The label stands apart, so that text in the other language is cut short at its end and not its start. */
function Line({ label, text, color }: { label?: string; text: string; color: ColorName }): ReactElement {
  const t = useText();

  return (
    <Inline gap="xs" grow>
      {label ? (
        <View style={styles.label}>
          <Text variant="secondary" color={color} lines={1}>
            {t('label', { label })}
          </Text>
        </View>
      ) : null}
      <Text variant="secondary" color={color} lines={1} direction={directionOf(text)}>
        {text}
      </Text>
    </Inline>
  );
}

/** What this person has not sent yet comes before what was last said. */
export function LastLine({ conversation }: { conversation: ConversationSummary }): ReactElement {
  const t = useText();
  const { id: myId } = useAccount();
  const { id, kind, lastMessage, unreadCount } = conversation;
  const [draft] = useDraft(id);
  const queued = useQueuedMessages(id);

  const isMine = lastMessage?.senderId === myId;
  const hasFailed =
    queued.some((message) => message.failure) || (isMine && lastMessage.emailState === 'failed');

  if (hasFailed) return <Line text={t('notSent')} color="danger" />;
  if (queued.length > 0) return <Line text={t('waiting')} color="muted" />;
  if (draft.trim()) return <Line label={t('draft')} text={draft} color="accent" />;
  if (!lastMessage) return <Line text={t('noMessages')} color="muted" />;

  const sender = kind === 'group' ? lastMessage.senderName : undefined;
  return (
    <Line
      label={isMine ? t('you') : sender}
      text={t(previewOf(lastMessage))}
      color={unreadCount > 0 ? 'text' : 'muted'}
    />
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '50%' },
});
