import { OtherRolesScreen } from './OtherRolesScreen.tsx';
import { RolePanelScreen } from './RolePanelScreen.tsx';
import { RoleTasksScreen } from './RoleTasksScreen.tsx';

export const otherRoleScreens = {
  OtherRoles: OtherRolesScreen,
  RolePanel: RolePanelScreen,
  RoleTasks: RoleTasksScreen,
};
