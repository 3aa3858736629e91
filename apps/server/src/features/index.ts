import type { Feature } from '../feature.ts';
import { afterMessage } from './afterMessage.ts';
import { appointments } from './appointments/feature.ts';
import { attendance } from './attendance/feature.ts';
import { auditLog } from './auditLog/feature.ts';
import { auth } from './auth/feature.ts';
import { campaigns } from './campaigns/feature.ts';
import { chat } from './chat/feature.ts';
import { clients } from './clients/feature.ts';
import { company } from './company/feature.ts';
import { contracts } from './contracts/feature.ts';
import { designTasks } from './designTasks/feature.ts';
import { dollarRates } from './dollarRates/feature.ts';
import { email } from './email/feature.ts';
import { employment } from './employment/feature.ts';
import { episodes } from './episodes/feature.ts';
import { expenses } from './expenses/feature.ts';
import { holidays } from './holidays/feature.ts';
import { hospitality } from './hospitality/feature.ts';
import { notes } from './notes/feature.ts';
import { notifications } from './notifications/feature.ts';
import { payments } from './payments/feature.ts';
import { payroll } from './payroll/feature.ts';
import { people } from './people/feature.ts';
import { platformAccounts } from './platformAccounts/feature.ts';
import { programs } from './programs/feature.ts';
import { protocolTasks } from './protocolTasks/feature.ts';
import { push } from './push/feature.ts';
import { quickQuestions } from './quickQuestions/feature.ts';
import { receipts } from './receipts/feature.ts';
import { reports } from './reports/feature.ts';
import { requests } from './requests/feature.ts';
import { salesInbox } from './salesInbox/feature.ts';
import { setUp } from './setUp/feature.ts';
import { subscribers } from './subscribers/feature.ts';
import { targets } from './targets/feature.ts';
import { uploads } from './uploads/feature.ts';
import { videos } from './videos/feature.ts';
import { visitors } from './visitors/feature.ts';
import { workload } from './workload/feature.ts';
import { zones } from './zones/feature.ts';

export const features: Feature[] = [
  appointments,
  attendance,
  auditLog,
  auth,
  campaigns,
  chat(afterMessage),
  clients,
  company,
  contracts,
  designTasks,
  dollarRates,
  email,
  employment,
  episodes,
  expenses,
  holidays,
  hospitality,
  notes,
  notifications,
  payments,
  payroll,
  people,
  platformAccounts,
  programs,
  protocolTasks,
  push,
  quickQuestions,
  receipts,
  reports,
  requests,
  salesInbox,
  setUp,
  subscribers,
  targets,
  uploads,
  videos,
  visitors,
  workload,
  zones,
];
