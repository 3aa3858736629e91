import type { ReactElement } from 'react';
import { Screen } from '../../ui/index.ts';
import { visitorsLink } from './links.ts';
import { useText } from './text.ts';
import { VisitorList } from './VisitorList.tsx';

export function VisitorsScreen(): ReactElement {
  const t = useText();

  return (
    <Screen holdsList title={t(visitorsLink.label)}>
      <VisitorList />
    </Screen>
  );
}
