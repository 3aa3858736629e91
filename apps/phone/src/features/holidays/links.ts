import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { Link } from '../../navigation/links.ts';

export const holidaysLink: Link = {
  label: { en: 'Holidays', ar: 'العطل' },
  icon: CalendarOff,
  open: (navigation) => navigation.navigate('Holidays'),
};
