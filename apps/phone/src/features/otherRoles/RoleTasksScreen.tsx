import type { StaticScreenProps } from '@react-navigation/native';
import { ROLE_NAMES, type StaffRole } from '@studio/domain/people/roles';
import type { ReactElement } from 'react';
import { VisitedRole } from '../../panels/panelRole.ts';
import { PanelTasks } from '../../panels/PanelTasks.tsx';
import { useCommonText } from '../../ui/index.ts';

export function RoleTasksScreen({ route: { params } }: StaticScreenProps<{ role: StaffRole }>): ReactElement {
  const t = useCommonText();

  return (
    <VisitedRole value={params.role}>
      <PanelTasks title={t(ROLE_NAMES[params.role])} />
    </VisitedRole>
  );
}
