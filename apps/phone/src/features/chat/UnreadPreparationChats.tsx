import { listConversations } from '@studio/domain/chat/endpoints';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useRead } from '../../api/queries.ts';
import { EmptyRow, Section, ShortList } from '../../ui/index.ts';
import { ConversationRow } from './ConversationRow.tsx';
import { useText } from './text.ts';

const ROWS_SHOWN = 5;

export function UnreadPreparationChats(): ReactElement {
  const t = useText();
  const query = useRead(listConversations, { filter: 'unread', kind: 'preparation', limit: ROWS_SHOWN });

  return (
    <Section title={t('unreadPreparationChats')}>
      <ShortList
        query={query}
        skeletonRows={1}
        renderRow={(conversation) => <ConversationRow conversation={conversation} />}
        empty={<EmptyRow title={t('nothingUnread')} icon={CheckCheck} tone="success" />}
      />
    </Section>
  );
}
