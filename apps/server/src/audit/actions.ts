import type { AuditArea } from '@studio/domain/auditLog/endpoints';
import type { Bilingual } from '@studio/domain/language/language';
import { ACCESS_ACTIONS } from './wording/access.ts';
import { CLIENT_ACTIONS } from './wording/clients.ts';
import { MONEY_ACTIONS } from './wording/money.ts';
import { OFFICE_ACTIONS } from './wording/office.ts';
import { PRODUCTION_ACTIONS } from './wording/production.ts';
import { SETTINGS_ACTIONS } from './wording/settings.ts';
import { STAFF_ACTIONS } from './wording/staff.ts';

const ACTIONS_BY_AREA = {
  access: ACCESS_ACTIONS,
  clients: CLIENT_ACTIONS,
  money: MONEY_ACTIONS,
  office: OFFICE_ACTIONS,
  production: PRODUCTION_ACTIONS,
  settings: SETTINGS_ACTIONS,
  staff: STAFF_ACTIONS,
} satisfies Record<AuditArea, Record<string, Bilingual>>;

/** An action can be recorded only once it has its wording. */
export type AuditAction = { [Area in AuditArea]: keyof (typeof ACTIONS_BY_AREA)[Area] }[AuditArea];

const WORDING = new Map(Object.values(ACTIONS_BY_AREA).flatMap((actions) => Object.entries(actions)));

/** The log outlives the code, so it may hold an action that is no longer taken. */
const RETIRED_ACTION = { en: 'Another change', ar: 'تغيير آخر' };

export function wordingOf(action: string): Bilingual {
  return WORDING.get(action) ?? RETIRED_ACTION;
}

export function actionsIn(area: AuditArea): string[] {
  return Object.keys(ACTIONS_BY_AREA[area]);
}
