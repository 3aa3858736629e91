import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PersonsDay, type PersonDay } from './PersonsDay.tsx';

export function AttendanceDayScreen({ route }: StaticScreenProps<PersonDay>): ReactElement {
  return <PersonsDay {...route.params} />;
}
