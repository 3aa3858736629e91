import { HolidaysScreen } from './HolidaysScreen.tsx';

export const holidayScreens = { Holidays: HolidaysScreen };
