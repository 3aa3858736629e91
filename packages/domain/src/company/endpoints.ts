import { IANAZone } from 'luxon';
import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { created, explained, id, named, noInput, noOutput, searchText, shortText } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { STAGES } from '../episodes/stages.ts';
import { mediaLink } from '../media/endpoints.ts';
import { STAFF_ROLES } from '../people/roles.ts';
import { deletionCheck } from '../trash/endpoints.ts';

export const STAMP_UPLOAD = 'company_stamp';

const MAX_WEEKDAYS_OFF = 3;
const MAX_STAGE_DAYS = 60;

// Bare offsets are left out because PostgreSQL reads their sign the other way round.
const timeZone = z
  .string()
  .max(60)
  .refine(
    (name) => /^[A-Z]/.test(name) && IANAZone.isValidZone(name),
    explained({ en: 'Choose a known time zone.', ar: 'اختر منطقة زمنية معروفة.' }),
  );

/** The working days that an episode is given in each stage. */
export const stageDays = z.record(z.enum(STAGES), z.int().min(1).max(MAX_STAGE_DAYS));

const workRules = {
  /** Monday is 1 and Sunday is 7. */
  weekdaysOff: z.array(z.int().min(1).max(7)).max(MAX_WEEKDAYS_OFF),
  stageDays,
};

const companySettings = z.object({
  name: z.string().nullable(),
  timeZone: z.string(),
  stamp: mediaLink.nullable(),
  ...workRules,
  director: named.nullable(),
});
export type CompanySettings = z.infer<typeof companySettings>;

export const getSettings = endpoint({
  method: 'GET',
  path: '/company/settings',
  summary: "Read the company's settings",
  roles: STAFF_ROLES,
  topics: ['company', 'people'],
  input: noInput,
  output: companySettings,
});

export const updateSettings = endpoint({
  method: 'PUT',
  path: '/company/settings',
  summary: "Change the company's settings",
  roles: ['management'],
  topics: ['company'],
  input: z.object({
    name: shortText,
    timeZone,
    ...workRules,
    directorId: id.nullable(),
    stampId: id.nullable(),
  }),
  output: noOutput,
});

export const listDepartments = endpoint({
  method: 'GET',
  path: '/departments',
  summary: 'List departments by name',
  roles: STAFF_ROLES,
  topics: ['company', 'people'],
  input: pageRequest.extend({ search: searchText }),
  output: pageOf(named.extend({ staffCount: z.int() })),
});

export const createDepartment = endpoint({
  method: 'POST',
  path: '/departments',
  summary: 'Add a department',
  roles: ['management'],
  topics: ['company'],
  input: z.object({ id, name: shortText }),
  output: created,
});

export const renameDepartment = endpoint({
  method: 'PUT',
  path: '/departments/:departmentId',
  summary: 'Rename a department',
  roles: ['management'],
  topics: ['company', 'people'],
  input: z.object({ departmentId: id, name: shortText }),
  output: noOutput,
});

export const checkDepartmentRemoval = deletionCheck({
  path: '/departments/:id/deletion-check',
  summary: 'Read what keeps a department from being removed, if anything',
  roles: ['management'],
  topics: ['people', 'dollarRates', 'expenses'],
});

export const removeDepartment = endpoint({
  method: 'POST',
  path: '/departments/:departmentId/remove',
  summary: 'Remove a department that nothing uses',
  roles: ['management'],
  topics: ['company'],
  input: z.object({ departmentId: id }),
  output: noOutput,
});
