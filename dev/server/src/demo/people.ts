import { randomUUID } from 'node:crypto';
import { STAFF_ROLES, type Role } from '@studio/domain/people/roles';
import { addTime } from '@studio/domain/time/calendar';
import type { Actor, ChangeContext, WriteContext } from '@studio/server/context';
import { hashPassword } from '@studio/server/features/auth/passwords';
import { createClient } from '@studio/server/features/clients/saveClient';
import { createDepartment } from '@studio/server/features/company/departments';
import { insertLogin } from '@studio/server/features/people/createLogin';
import type { Demo } from './demo.ts';

const DEMO_PASSWORD = 'studio-demo';

const DEPARTMENTS: Record<string, Role[]> = {
  Production: ['operations', 'preparer', 'photographer'],
  'Post-production': ['editor', 'designer'],
  Publishing: ['publisher', 'marketing'],
  Sales: ['sales', 'pr'],
  Administration: ['management', 'accounts', 'hr', 'guard'],
};

export function describeDemoSignIns(): string {
  return [
    `Demo password   ${DEMO_PASSWORD}`,
    'Client sign-in  client',
    `Staff sign-ins  ${STAFF_ROLES.join(', ')}`,
  ].join('\n');
}

async function seedClients(context: WriteContext): Promise<Demo['clientIds']> {
  async function add(name: string, phone: string, email: string | null = null): Promise<string> {
    return (await createClient(context, { id: randomUUID(), name, phone, email, salespersonId: null })).id;
  }

  return {
    cafe: await add('Dijla Café', '+9647700000101', 'hello@dijla-cafe.example'),
    clinic: await add('عيادة النور لطب الأسنان', '+9647800000102'),
    motors: await add('Mansour Motors', '+9647700000103', 'info@mansour-motors.example'),
    academy: await add('Rafidain Language Academy', '+9647500000104'),
    realty: await add('عقارات الكرادة', '+9647800000105'),
    sweets: await add('Shanasheel Sweets', '+9647700000106'),
  };
}

export async function seedPeople(
  today: ChangeContext,
): Promise<Pick<Demo, 'people' | 'colleagues' | 'clientIds'>> {
  const context = { ...today, now: addTime(today.now, { years: -1 }), language: 'en' as const };
  const { tx } = context;

  async function add(
    role: Role,
    name: string,
    username: string = role,
    clientId: string | null = null,
  ): Promise<Actor> {
    const id = randomUUID();
    await insertLogin(context, { id, name, username, role, clientId, departmentId: null });
    return { id, name, role, clientId, signInId: randomUUID() };
  }

  const sales = await add('sales', 'Noor Al-Saadi');
  const clientIds = await seedClients({ ...context, actor: sales });

  const people = {
    sales,
    client: await add('client', 'Samer Al-Janabi', 'client', clientIds.cafe),
    management: await add('management', 'Layla Hassan'),
    operations: await add('operations', 'Omar Khalil'),
    preparer: await add('preparer', 'Zainab Kareem'),
    photographer: await add('photographer', 'Ali Jawad'),
    editor: await add('editor', 'Mustafa Salim'),
    designer: await add('designer', 'Rania Adel'),
    publisher: await add('publisher', 'Huda Nasser'),
    marketing: await add('marketing', 'Yousif Tariq'),
    accounts: await add('accounts', 'Maryam Fadhil'),
    hr: await add('hr', 'Dina Sabah'),
    pr: await add('pr', 'Shahad Waleed'),
    guard: await add('guard', 'Abbas Hameed'),
  };
  const colleagues = {
    photographer: await add('photographer', 'حيدر عبد الأمير', 'haider'),
    editor: await add('editor', 'سارة مهدي', 'sara'),
    publisher: await add('publisher', 'Karrar Majid', 'karrar'),
    sales: await add('sales', 'رسل قاسم', 'rusul'),
  };

  for (const [name, roles] of Object.entries(DEPARTMENTS)) {
    const department = await createDepartment(
      { ...context, actor: people.management },
      { id: randomUUID(), name },
    );
    await tx.updateTable('users').set({ departmentId: department.id }).where('role', 'in', roles).execute();
  }
  await tx
    .updateTable('users')
    .set({ passwordHash: await hashPassword(DEMO_PASSWORD), language: 'en' })
    .execute();

  return { people, colleagues, clientIds };
}
