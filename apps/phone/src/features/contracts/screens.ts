import { ContractFormScreen } from './ContractFormScreen.tsx';
import { ContractScreen } from './ContractScreen.tsx';
import { StatementScreen } from './StatementScreen.tsx';

export const contractScreens = {
  Contract: ContractScreen,
  ContractForm: ContractFormScreen,
  Statement: StatementScreen,
};
