import type { ReactElement } from 'react';
import { assistantPanelLink } from './links.ts';
import { RequestQueue } from './RequestQueue.tsx';
import { useText } from './text.ts';

export function AssistantPanelScreen(): ReactElement {
  const t = useText();
  return (
    <RequestQueue
      link={assistantPanelLink}
      waitingLabel={t('toDecide')}
      waiting={{ verdict: 'referred' }}
      all={{}}
    />
  );
}
