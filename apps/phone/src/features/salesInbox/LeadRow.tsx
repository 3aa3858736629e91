import { useNavigation } from '@react-navigation/native';
import { previewOf } from '@studio/domain/chat/message';
import type { LeadSummary } from '@studio/domain/salesInbox/lead';
import type { ReactElement } from 'react';
import { directionOf } from '../../language/directionOf.ts';
import { Avatar, Inline, Row, Stack, Text } from '../../ui/index.ts';
import { openChat } from '../chat/links.ts';
import { LeadBadges } from './LeadBadges.tsx';
import { useText } from './text.ts';

export function LeadRow({ lead }: { lead: LeadSummary }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const preview = lead.lastMessage && t(previewOf(lead.lastMessage));

  return (
    <Row
      title={lead.name}
      leading={<Avatar name={lead.name} />}
      trailing={null}
      onPress={() => openChat(navigation, lead.id)}
    >
      <Stack gap="xs">
        {preview !== null && (
          <Inline>
            <Text variant="secondary" color="muted" lines={1} direction={directionOf(preview)}>
              {preview}
            </Text>
          </Inline>
        )}
        <LeadBadges lead={lead} />
      </Stack>
    </Row>
  );
}
