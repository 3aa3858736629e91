import { DisputesScreen } from './DisputesScreen.tsx';
import { PayrollScreen } from './PayrollScreen.tsx';
import { SalariesScreen } from './SalariesScreen.tsx';
import { SalaryCardScreen } from './SalaryCardScreen.tsx';
import { SalaryHistoryScreen } from './SalaryHistoryScreen.tsx';

export const payrollScreens = {
  Disputes: DisputesScreen,
  Payroll: PayrollScreen,
  Salaries: SalariesScreen,
  SalaryCard: SalaryCardScreen,
  SalaryHistory: SalaryHistoryScreen,
};
