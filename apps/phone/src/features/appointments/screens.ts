import { AgendaScreen } from './AgendaScreen.tsx';
import { AppointmentScreen } from './AppointmentScreen.tsx';
import { AppointmentsScreen } from './AppointmentsScreen.tsx';
import { BoardScreen } from './BoardScreen.tsx';
import { BookingSettingsScreen } from './BookingSettingsScreen.tsx';
import { BookScreen } from './BookScreen.tsx';
import { ConfirmScreen } from './ConfirmScreen.tsx';
import { PostponeScreen } from './PostponeScreen.tsx';

export const appointmentScreens = {
  Agenda: AgendaScreen,
  Appointment: AppointmentScreen,
  Appointments: AppointmentsScreen,
  BookAppointment: BookScreen,
  BookingBoard: BoardScreen,
  BookingSettings: BookingSettingsScreen,
  ConfirmAppointment: ConfirmScreen,
  PostponeAppointment: PostponeScreen,
};
