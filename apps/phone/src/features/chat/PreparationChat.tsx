import { useNavigation } from '@react-navigation/native';
import { listConversations } from '@studio/domain/chat/endpoints';
import { previewOf } from '@studio/domain/chat/message';
import { listMessages } from '@studio/domain/chat/messageEndpoints';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import { CountBadge, Icon, Inline, radius, space, Text, Touchable, useColors } from '../../ui/index.ts';
import { openChat } from './links.ts';
import { useText } from './text.ts';

const MESSAGES_SHOWN = 3;

function LatestMessages({ conversationId }: { conversationId: string }): ReactElement[] {
  const t = useText();
  const { data } = useRead(listMessages, { conversationId, limit: MESSAGES_SHOWN });

  return [...(data?.items ?? [])].reverse().map((message) => (
    <Text key={message.id} variant="secondary" lines={2}>
      {t('someoneSaid', { name: message.senderName, text: t(previewOf(message)) })}
    </Text>
  ));
}

function Preview({ episodeId }: { episodeId: string }): ReactElement {
  const t = useText();
  const colors = useColors();
  const navigation = useNavigation();
  const { data } = useRead(listConversations, { filter: 'readable', kind: 'preparation', episodeId });
  const chat = data?.items[0];

  function open(): void {
    if (chat) openChat(navigation, chat.id);
    else navigation.navigate('ChatWith', { kind: 'preparation', subjectId: episodeId });
  }

  return (
    <Touchable onPress={open} style={[styles.preview, { backgroundColor: colors.fill }]}>
      {chat && <LatestMessages conversationId={chat.id} />}
      <Inline>
        <Icon icon={MessageCircle} color="accent" size={20} />
        <Text weight="medium" color="accent">
          {t('openPreparationChat')}
        </Text>
        <CountBadge count={chat?.unreadCount ?? 0} />
      </Inline>
    </Touchable>
  );
}

/** The latest of an episode's preparation chat, for its timeline. Marketing sees episodes and not their chats. */
export function PreparationChat({ episodeId }: { episodeId: string }): ReactElement | null {
  return useAccount().role === 'marketing' ? null : <Preview episodeId={episodeId} />;
}

const styles = StyleSheet.create({
  preview: { gap: space.sm, padding: space.md, borderRadius: radius.control },
});
