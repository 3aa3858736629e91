import { ChangePasswordScreen } from '../accounts/ChangePasswordScreen.tsx';
import { appointmentScreens } from '../features/appointments/screens.ts';
import { attendanceScreens } from '../features/attendance/screens.ts';
import { auditLogScreens } from '../features/auditLog/screens.ts';
import { campaignScreens } from '../features/campaigns/screens.ts';
import { chatScreens } from '../features/chat/screens.ts';
import { clientScreens } from '../features/clients/screens.ts';
import { companyScreens } from '../features/company/screens.ts';
import { contractScreens } from '../features/contracts/screens.ts';
import { designTaskScreens } from '../features/designTasks/screens.ts';
import { dollarRateScreens } from '../features/dollarRates/screens.ts';
import { employmentScreens } from '../features/employment/screens.ts';
import { episodeScreens } from '../features/episodes/screens.ts';
import { expenseScreens } from '../features/expenses/screens.ts';
import { holidayScreens } from '../features/holidays/screens.ts';
import { hospitalityScreens } from '../features/hospitality/screens.ts';
import { noteScreens } from '../features/notes/screens.ts';
import { notificationScreens } from '../features/notifications/screens.ts';
import { otherRoleScreens } from '../features/otherRoles/screens.ts';
import { paymentScreens } from '../features/payments/screens.ts';
import { payrollScreens } from '../features/payroll/screens.ts';
import { peopleScreens } from '../features/people/screens.ts';
import { platformAccountScreens } from '../features/platformAccounts/screens.ts';
import { programScreens } from '../features/programs/screens.ts';
import { protocolTaskScreens } from '../features/protocolTasks/screens.ts';
import { quickQuestionScreens } from '../features/quickQuestions/screens.ts';
import { receiptScreens } from '../features/receipts/screens.ts';
import { reportScreens } from '../features/reports/screens.ts';
import { requestScreens } from '../features/requests/screens.ts';
import { salesInboxScreens } from '../features/salesInbox/screens.ts';
import { subscriberScreens } from '../features/subscribers/screens.ts';
import { targetScreens } from '../features/targets/screens.ts';
import { trashScreens } from '../features/trash/screens.ts';
import { videoScreens } from '../features/videos/screens.ts';
import { visitorScreens } from '../features/visitors/screens.ts';
import { workloadScreens } from '../features/workload/screens.ts';
import { zoneScreens } from '../features/zones/screens.ts';
import { Shell } from '../panels/Shell.tsx';

/** A screen's name and its `StaticScreenProps` type every `navigate` call. The app opens on the first. */
export const screens = {
  Shell,
  ChangePassword: ChangePasswordScreen,
  ...appointmentScreens,
  ...attendanceScreens,
  ...auditLogScreens,
  ...campaignScreens,
  ...chatScreens,
  ...clientScreens,
  ...companyScreens,
  ...contractScreens,
  ...designTaskScreens,
  ...dollarRateScreens,
  ...employmentScreens,
  ...episodeScreens,
  ...expenseScreens,
  ...holidayScreens,
  ...hospitalityScreens,
  ...noteScreens,
  ...notificationScreens,
  ...otherRoleScreens,
  ...paymentScreens,
  ...payrollScreens,
  ...peopleScreens,
  ...platformAccountScreens,
  ...programScreens,
  ...protocolTaskScreens,
  ...quickQuestionScreens,
  ...receiptScreens,
  ...reportScreens,
  ...requestScreens,
  ...salesInboxScreens,
  ...subscriberScreens,
  ...targetScreens,
  ...trashScreens,
  ...videoScreens,
  ...visitorScreens,
  ...workloadScreens,
  ...zoneScreens,
};
