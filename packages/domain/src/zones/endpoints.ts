import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { explained, id, noOutput, searchText, shortText } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { HR_ROLES } from '../employment/employment.ts';
import { STAFF_ROLES } from '../people/roles.ts';
import { place } from '../places/place.ts';
import { timeOfDay } from '../time/timeOfDay.ts';
import { deletion, deletionCheck } from '../trash/endpoints.ts';

const zone = z.object({
  id,
  name: shortText,
  place,
  radiusM: z.int().min(20).max(5000),
  shiftStart: timeOfDay,
  shiftEnd: timeOfDay,
});
export type Zone = z.infer<typeof zone>;

export const listZones = endpoint({
  method: 'GET',
  path: '/zones',
  summary: 'List the zones, oldest first. The first is that of whoever was given none',
  roles: STAFF_ROLES,
  topics: ['company', 'trash'],
  input: pageRequest.extend({ search: searchText }),
  output: pageOf(zone),
});

export const saveZone = endpoint({
  method: 'PUT',
  path: '/zones/:id',
  summary: 'Add or change a zone and its shift',
  roles: HR_ROLES,
  topics: ['company'],
  input: zone.refine(
    ({ shiftStart, shiftEnd }) => shiftStart !== shiftEnd,
    explained(
      { en: 'A shift cannot end when it starts.', ar: 'لا يمكن أن ينتهي الدوام وقت بدايته.' },
      'shiftEnd',
    ),
  ),
  output: noOutput,
});

export const checkZoneDeletion = deletionCheck({
  path: '/zones/:id/deletion-check',
  summary: 'Read what keeps a zone from being deleted, if anything',
  roles: HR_ROLES,
  topics: ['company', 'attendance', 'people'],
});

export const trashZone = endpoint({
  method: 'POST',
  path: '/zones/:id/trash',
  summary: 'Move a zone to the trash',
  roles: HR_ROLES,
  topics: ['company', 'trash'],
  input: deletion,
  output: noOutput,
});
