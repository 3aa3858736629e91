import { OtherRolesScreen } from './OtherRolesScreen.tsx';
import { RolePanelScreen, RoleTasksScreen } from './RolePanelScreen.tsx';

export const otherRoleScreens = {
  OtherRoles: OtherRolesScreen,
  RolePanel: RolePanelScreen,
  RoleTasks: RoleTasksScreen,
};
