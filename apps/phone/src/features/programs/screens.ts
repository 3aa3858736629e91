import { PriceFileScreen } from './PriceFileScreen.tsx';
import { ProgramFormScreen } from './ProgramFormScreen.tsx';
import { ProgramScreen } from './ProgramScreen.tsx';
import { ProgramsScreen } from './ProgramsScreen.tsx';

export const programScreens = {
  Programs: ProgramsScreen,
  Program: ProgramScreen,
  ProgramForm: ProgramFormScreen,
  PriceFile: PriceFileScreen,
};
