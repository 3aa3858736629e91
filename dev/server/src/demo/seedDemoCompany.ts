import { addTime, dayOf, inZone, toInstant } from '@studio/domain/time/calendar';
import { inTransaction, systemContext, type ChangeContext, type Runtime } from '@studio/server/context';
import { seedAppointments } from './appointments.ts';
import { seedAttendance } from './attendance.ts';
import { seedCampaigns } from './campaigns.ts';
import { seedClientDetails } from './clientDetails.ts';
import { seedClientMoney } from './clientMoney.ts';
import { seedCompany } from './company.ts';
import type { Demo } from './demo.ts';
import { seedDesignTasks } from './designTasks.ts';
import { seedEpisodes } from './episodes.ts';
import { seedExpenses } from './expenses.ts';
import { seedFrontOffice } from './frontOffice.ts';
import { seedLeads } from './leads.ts';
import { seedMessages } from './messages.ts';
import { readOldNotifications } from './notifications.ts';
import { seedPay } from './pay.ts';
import { seedPeople } from './people.ts';
import { seedPrograms } from './programs.ts';
import { seedProtocolTasks } from './protocolTasks.ts';
import { seedPublisherDesk } from './publisherDesk.ts';

const PARTS: ((demo: Demo) => Promise<void>)[] = [
  seedCompany,
  seedClientMoney,
  seedEpisodes,
  seedClientDetails,
  seedMessages,
  seedLeads,
  seedAttendance,
  seedPay,
  seedExpenses,
  seedAppointments,
  seedDesignTasks,
  seedPublisherDesk,
  seedFrontOffice,
  seedProtocolTasks,
  seedPrograms,
  seedCampaigns,
  readOldNotifications,
];

async function seed(context: ChangeContext): Promise<void> {
  const { tx, now, timeZone } = context;
  const { people, colleagues, clientIds } = await seedPeople(context);
  const midnight = inZone(now, timeZone).startOf('day');

  const demo: Demo = {
    people,
    colleagues,
    clientIds,
    staff: [...Object.values(people), ...Object.values(colleagues)].filter(({ role }) => role !== 'client'),
    tx,
    timeZone,
    now,
    today: dayOf(now, timeZone),
    at: (days, hour, minute = 0) => toInstant(midnight.plus({ days }).set({ hour, minute })),
    minutesAgo: (minutes) => addTime(now, { minutes: -minutes }),
    as: (actor, time = now) => ({ ...context, actor, now: time, language: 'en' }),
  };

  for (const seedPart of PARTS) await seedPart(demo);
}

/** Fills a database that has nobody in it yet. It is one transaction, so an interrupted run leaves nothing. */
export async function seedDemoCompany(runtime: Runtime): Promise<void> {
  const somebody = await runtime.db.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (somebody) return;

  console.log('Creating the demo company…');
  await inTransaction(await systemContext(runtime), seed);
}
