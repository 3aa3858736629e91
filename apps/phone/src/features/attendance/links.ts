import type { AttendanceNoticeKind } from '@studio/domain/attendance/endpoints';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Timer from 'lucide-react-native/icons/timer';
import type { Link, OpenRecord } from '../../navigation/links.ts';

export const attendanceLink: Link = {
  label: { en: 'Attendance', ar: 'الحضور' },
  icon: CalendarCheck,
  open: (navigation) => navigation.navigate('Attendance', {}),
};

export const myAttendanceLink: Link = {
  label: { en: 'My attendance', ar: 'سجلّ حضوري' },
  icon: CalendarCheck,
  open: (navigation) => navigation.navigate('AttendanceMonth', {}),
};

export const settleLink: Link = {
  label: { en: 'To settle', ar: 'بانتظار البتّ' },
  icon: ListChecks,
  open: (navigation) => navigation.navigate('Settle', { matter: 'missing' }),
};

export const overtimeLink: Link = {
  label: { en: 'Overtime', ar: 'الوقت الإضافي' },
  icon: Timer,
  open: (navigation) => navigation.navigate('Settle', { matter: 'overtime' }),
};

const openDay: OpenRecord = (navigation, refId) => navigation.navigate('NotifiedDay', { refId });

export const attendanceNoticeTargets: Record<AttendanceNoticeKind, OpenRecord> = {
  late_warning: openDay,
  late_deduction: (navigation, refId) => navigation.navigate('SalaryCard', { refId }),
  absence: openDay,
  attendance_corrected: openDay,
  overtime: openDay,
};
