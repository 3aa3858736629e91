import { DepartmentsScreen } from './DepartmentsScreen.tsx';
import { SettingsScreen } from './SettingsScreen.tsx';

export const companyScreens = { Departments: DepartmentsScreen, Settings: SettingsScreen };
