import type { AppointmentNoticeKind } from '@studio/domain/appointments/appointment';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import type { Link, OpenRecord } from '../../navigation/links.ts';

export const bookLink: Link = {
  label: { en: 'Book a shoot', ar: 'حجز تصوير' },
  icon: CalendarPlus,
  open: (navigation) => navigation.navigate('BookAppointment'),
};

export const appointmentsLink: Link = {
  label: { en: 'Appointments', ar: 'المواعيد' },
  icon: CalendarDays,
  open: (navigation) => navigation.navigate('Appointments'),
};

export const agendaLink: Link = {
  label: { en: 'Day agenda', ar: 'الجدول اليومي' },
  icon: Clock,
  open: (navigation) => navigation.navigate('Agenda'),
};

export const bookingRequestsLink: Link = {
  label: { en: 'Booking requests', ar: 'طلبات الحجز' },
  icon: CalendarCheck,
  open: (navigation) => navigation.navigate('BookingBoard', { view: 'to_confirm' }),
};

export const postponementBoardLink: Link = {
  label: { en: 'Postponement board', ar: 'لوحة التأجيلات' },
  icon: CalendarClock,
  open: (navigation) => navigation.navigate('BookingBoard', { view: 'postponements' }),
};

export const bookingSettingsLink: Link = {
  label: { en: 'Booking settings', ar: 'إعدادات الحجز' },
  icon: CalendarCog,
  open: (navigation) => navigation.navigate('BookingSettings'),
};

export const openAppointment: OpenRecord = (navigation, appointmentId) =>
  navigation.navigate('Appointment', { appointmentId });

export const appointmentNoticeTargets: Record<AppointmentNoticeKind, OpenRecord> = {
  appointment_booked: openAppointment,
  appointment_requested: openAppointment,
  appointment_confirmed: openAppointment,
  appointment_changed: openAppointment,
  appointment_cancelled: openAppointment,
  appointment_coming: openAppointment,
  postponement_requested: openAppointment,
  postponement_approved: openAppointment,
  postponement_rejected: openAppointment,
  postponement_withdrawn: openAppointment,
  shoot_assigned: openAppointment,
  // The photographer who lost the shoot can no longer read it.
  shoot_unassigned: appointmentsLink.open,
};
