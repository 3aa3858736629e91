import { AttendanceDayScreen } from './AttendanceDayScreen.tsx';
import { AttendanceMonthScreen } from './AttendanceMonthScreen.tsx';
import { AttendanceScreen } from './AttendanceScreen.tsx';
import { NotifiedDayScreen } from './NotifiedDayScreen.tsx';
import { SettleScreen } from './SettleScreen.tsx';

export const attendanceScreens = {
  Attendance: AttendanceScreen,
  AttendanceDay: AttendanceDayScreen,
  AttendanceMonth: AttendanceMonthScreen,
  NotifiedDay: NotifiedDayScreen,
  Settle: SettleScreen,
};
