import { GuestFormScreen } from './GuestFormScreen.tsx';
import { HospitalityScreen } from './HospitalityScreen.tsx';

export const hospitalityScreens = { Hospitality: HospitalityScreen, GuestForm: GuestFormScreen };
