import type { ReactElement } from 'react';
import { DecisionsWaiting } from '../requests/homeCards.tsx';
import { SetUpChecklist } from '../setUp/SetUpChecklist.tsx';

export function WaitingForManagement(): ReactElement {
  return (
    <>
      <SetUpChecklist />
      <DecisionsWaiting />
    </>
  );
}
