import type { ReactElement } from 'react';
import { advancesLink } from './links.ts';
import { RequestQueue } from './RequestQueue.tsx';
import { useText } from './text.ts';

export function AdvancesScreen(): ReactElement {
  const t = useText();
  return (
    <RequestQueue
      link={advancesLink}
      waitingLabel={t('toPayOut')}
      waiting={{ toPayOut: true }}
      all={{ kind: 'advance' }}
    />
  );
}
