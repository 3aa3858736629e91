import { DepartmentRatesScreen } from './DepartmentRatesScreen.tsx';
import { DollarRatesScreen } from './DollarRatesScreen.tsx';

export const dollarRateScreens = { DollarRates: DollarRatesScreen, DepartmentRates: DepartmentRatesScreen };
