import { EmploymentScreen } from './EmploymentScreen.tsx';
import { StaffPolicyScreen } from './StaffPolicyScreen.tsx';

export const employmentScreens = { Employment: EmploymentScreen, StaffPolicy: StaffPolicyScreen };
