import { listConversations } from '@studio/domain/chat/endpoints';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useRead } from '../../api/queries.ts';
import { IconTile, QueryView, Row, RowGroup, Section } from '../../ui/index.ts';
import { ConversationRow } from './ConversationRow.tsx';
import { useText } from './text.ts';

const ROWS_SHOWN = 5;

export function UnreadPreparationChats(): ReactElement {
  const t = useText();
  const query = useRead(listConversations, { filter: 'unread', kind: 'preparation', limit: ROWS_SHOWN });

  return (
    <Section title={t('unreadPreparationChats')}>
      <QueryView query={query} skeletonRows={1}>
        {({ items }) => (
          <RowGroup>
            {items.map((conversation) => (
              <ConversationRow key={conversation.id} conversation={conversation} />
            ))}
            {items.length === 0 && (
              <Row title={t('nothingUnread')} leading={<IconTile icon={CheckCheck} tone="success" />} />
            )}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
