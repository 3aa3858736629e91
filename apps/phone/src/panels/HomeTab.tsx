import type { ReactElement } from 'react';
import { useAccount } from '../accounts/hooks.ts';
import { PushPermissionCard } from '../features/push/PushPermissionCard.tsx';
import { Screen } from '../ui/index.ts';
import { PANELS } from './panels.ts';
import { Shortcuts } from './Shortcuts.tsx';

export function HomeTab(): ReactElement {
  const { lead: Lead, shortcuts, cards } = PANELS[useAccount().role];

  return (
    <Screen>
      {Lead && <Lead />}
      {shortcuts.length > 0 && <Shortcuts links={shortcuts} />}
      <PushPermissionCard />
      {cards.map((HomeCard, position) => (
        <HomeCard key={position} />
      ))}
    </Screen>
  );
}
