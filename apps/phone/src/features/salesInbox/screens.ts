import { LeadFormScreen } from './LeadFormScreen.tsx';
import { LeadScreen } from './LeadScreen.tsx';
import { MakeClientScreen } from './MakeClientScreen.tsx';
import { MonitoringScreen } from './MonitoringScreen.tsx';
import { SalesInboxScreen } from './SalesInboxScreen.tsx';
import { SalesReminderSettingScreen } from './SalesReminderSettingScreen.tsx';

export const salesInboxScreens = {
  SalesInbox: SalesInboxScreen,
  Lead: LeadScreen,
  LeadForm: LeadFormScreen,
  MakeClient: MakeClientScreen,
  Monitoring: MonitoringScreen,
  SalesReminderSetting: SalesReminderSettingScreen,
};
