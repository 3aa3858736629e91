import { PaymentScreen } from './PaymentScreen.tsx';
import { PaymentsScreen } from './PaymentsScreen.tsx';
import { PayScreen } from './PayScreen.tsx';

export const paymentScreens = { Pay: PayScreen, Payment: PaymentScreen, Payments: PaymentsScreen };
