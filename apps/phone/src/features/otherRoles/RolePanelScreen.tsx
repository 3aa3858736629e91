import type { StaticScreenProps } from '@react-navigation/native';
import { ROLE_NAMES, type StaffRole } from '@studio/domain/people/roles';
import ListTodo from 'lucide-react-native/icons/list-todo';
import type { ReactElement } from 'react';
import { LinkMenu } from '../../navigation/LinkMenu.tsx';
import type { Link } from '../../navigation/links.ts';
import { VisitedRole } from '../../panels/panelRole.ts';
import { PANELS } from '../../panels/panels.ts';
import { Shortcuts } from '../../panels/Shortcuts.tsx';
import { Screen, useCommonText } from '../../ui/index.ts';

/** A role's Home as management sees it, with the way to that role's Tasks. */
export function RolePanelScreen({ route: { params } }: StaticScreenProps<{ role: StaffRole }>): ReactElement {
  const t = useCommonText();
  const { lead: Lead, shortcuts, cards } = PANELS[params.role];

  const tasksLink: Link = {
    label: { en: 'Their tasks', ar: 'مهام القسم' },
    icon: ListTodo,
    open: (navigation) => navigation.navigate('RoleTasks', params),
  };

  return (
    <VisitedRole value={params.role}>
      <Screen title={t(ROLE_NAMES[params.role])}>
        <LinkMenu links={[tasksLink]} />
        {shortcuts.length > 0 && <Shortcuts links={shortcuts} />}
        {Lead && <Lead />}
        {cards.map((RoleCard, position) => (
          <RoleCard key={position} />
        ))}
      </Screen>
    </VisitedRole>
  );
}
