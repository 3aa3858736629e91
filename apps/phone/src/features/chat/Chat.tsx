import { useNavigation } from '@react-navigation/native';
import { getConversation } from '@studio/domain/chat/endpoints';
import { getLead } from '@studio/domain/salesInbox/endpoints';
import Users from 'lucide-react-native/icons/users';
import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMayCall } from '../../accounts/hooks.ts';
import { isRefusal } from '../../api/http.ts';
import { useRead } from '../../api/queries.ts';
import { IconButton, QueryView, Screen, space, Text } from '../../ui/index.ts';
import { LeadStrip } from '../salesInbox/LeadStrip.tsx';
import { ChatTitle } from './ChatTitle.tsx';
import { Composer } from './Composer.tsx';
import { useText } from './text.ts';
import { MessageList } from './thread/MessageList.tsx';
import type { Thread } from './thread/thread.ts';
import { useThread } from './thread/useThread.ts';
import { useQueuedMessages } from './unsent/hooks.ts';

const NOTHING_FETCHED: Thread = { items: [], hasMore: false, revision: 0, readPosition: 0, seenPosition: 0 };

function Messages({
  conversationId,
  namesSenders,
}: {
  conversationId: string;
  namesSenders: boolean;
}): ReactElement {
  const { data, error } = useThread(conversationId);
  const hasQueued = useQueuedMessages(conversationId).length > 0;

  // What was written offline shows even in a chat whose history this phone has never fetched.
  const shown = data ?? (hasQueued ? NOTHING_FETCHED : undefined);

  return (
    <View style={[styles.fill, !shown && styles.padded]}>
      <QueryView query={{ data: shown, error }}>
        {(thread) => (
          <MessageList conversationId={conversationId} thread={thread} namesSenders={namesSenders} />
        )}
      </QueryView>
    </View>
  );
}

export function Chat({ conversationId }: { conversationId: string }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const maySeeLead = useMayCall(getLead);
  const { data: conversation, error } = useRead(getConversation, { conversationId });
  const kind = conversation?.kind;

  useLayoutEffect(() => {
    navigation.setOptions({ headerTitle: () => conversation && <ChatTitle conversation={conversation} /> });
  }, [navigation, conversation]);

  const groupButton = (
    <IconButton
      icon={Users}
      label={t('members')}
      onPress={() => navigation.navigate('Group', { conversationId })}
    />
  );

  return (
    <Screen holdsList title="" headerAction={kind === 'group' && groupButton}>
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        keyboardVerticalOffset={-bottom}
        style={styles.fill}
      >
        {kind === 'sales' && maySeeLead && <LeadStrip leadId={conversationId} />}
        <Messages conversationId={conversationId} namesSenders={kind !== undefined && kind !== 'direct'} />
        {!isRefusal(error) && (
          <View style={[styles.composer, { paddingBottom: bottom + space.sm }]}>
            {kind === 'question' && (
              <Text variant="caption" color="muted" centered>
                {t('questionHint')}
              </Text>
            )}
            <Composer conversationId={conversationId} />
          </View>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  padded: { padding: space.lg },
  composer: { gap: space.xs, paddingHorizontal: space.md, paddingTop: space.xs },
});
