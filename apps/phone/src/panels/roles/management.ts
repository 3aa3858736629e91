import { bookingSettingsLink } from '../../features/appointments/links.ts';
import { auditLogLink } from '../../features/auditLog/links.ts';
import { clientsLink } from '../../features/clients/links.ts';
import { departmentsLink, settingsLink } from '../../features/company/links.ts';
import { staffPolicyLink } from '../../features/employment/links.ts';
import { OverdueEpisodes } from '../../features/episodes/homeCards.tsx';
import { expensesLink } from '../../features/expenses/links.ts';
import { hospitalityLink } from '../../features/hospitality/links.ts';
import { otherRolesLink } from '../../features/otherRoles/links.ts';
import { CompanyFigures } from '../../features/overview/CompanyFigures.tsx';
import { WaitingForManagement } from '../../features/overview/WaitingForManagement.tsx';
import { peopleLink } from '../../features/people/links.ts';
import { reportsLink } from '../../features/reports/links.ts';
import { assistantPanelLink } from '../../features/requests/links.ts';
import { monitoringLink, salesReminderLink } from '../../features/salesInbox/links.ts';
import { trashLink } from '../../features/trash/links.ts';
import type { Panel } from '../panel.ts';

export const managementPanel: Panel = {
  lead: WaitingForManagement,
  shortcuts: [reportsLink, peopleLink, clientsLink, otherRolesLink],
  cards: [CompanyFigures, OverdueEpisodes],
  tasks: {
    menu: [
      {
        title: { en: 'Oversight', ar: 'المتابعة' },
        links: [assistantPanelLink, monitoringLink, reportsLink, expensesLink, hospitalityLink],
      },
      {
        title: { en: 'The company', ar: 'الشركة' },
        links: [otherRolesLink, peopleLink, trashLink, auditLogLink],
      },
      {
        title: { en: 'Settings', ar: 'الإعدادات' },
        links: [settingsLink, departmentsLink, staffPolicyLink, bookingSettingsLink, salesReminderLink],
      },
    ],
  },
};
