import { AgendaScreen } from './AgendaScreen.tsx';
import { AppointmentScreen } from './AppointmentScreen.tsx';
import { AppointmentsScreen } from './AppointmentsScreen.tsx';
import { BookAppointmentScreen } from './BookAppointmentScreen.tsx';
import { BookingBoardScreen } from './BookingBoardScreen.tsx';
import { BookingSettingsScreen } from './BookingSettingsScreen.tsx';
import { ConfirmAppointmentScreen } from './ConfirmAppointmentScreen.tsx';
import { PostponeAppointmentScreen } from './PostponeAppointmentScreen.tsx';

export const appointmentScreens = {
  Agenda: AgendaScreen,
  Appointment: AppointmentScreen,
  Appointments: AppointmentsScreen,
  BookAppointment: BookAppointmentScreen,
  BookingBoard: BookingBoardScreen,
  BookingSettings: BookingSettingsScreen,
  ConfirmAppointment: ConfirmAppointmentScreen,
  PostponeAppointment: PostponeAppointmentScreen,
};
