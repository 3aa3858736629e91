import type { ReactElement } from 'react';
import { Badge, Inline, Text } from '../../../ui/index.ts';
import { useText } from './text.ts';

export function OpenRequestsBadge({ count }: { count: number }): ReactElement {
  const t = useText();

  return <Badge tone="warning" label={t('openCount', { count })} />;
}

export function RequestsHeading({ openCount }: { openCount: number }): ReactElement {
  const t = useText();

  return (
    <Inline spread wrap>
      <Text variant="heading" role="heading">
        {t('requests')}
      </Text>
      {openCount > 0 && <OpenRequestsBadge count={openCount} />}
    </Inline>
  );
}

export function NoRequests({ mayAsk }: { mayAsk: boolean }): ReactElement {
  const t = useText();

  return (
    <Text variant="secondary" color="muted">
      {t(mayAsk ? 'howToAsk' : 'noRequests')}
    </Text>
  );
}
