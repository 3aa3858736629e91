import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { day, noOutput, shortText } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { span } from '../api/spanField.ts';
import { HR_ROLES } from '../employment/employment.ts';
import { STAFF_ROLES } from '../people/roles.ts';

export const listHolidays = endpoint({
  method: 'GET',
  path: '/holidays',
  summary: "List holidays, latest first. A holiday's id is its day",
  roles: STAFF_ROLES,
  topics: ['company'],
  input: pageRequest,
  output: pageOf(z.object({ id: day, name: z.string() })),
});

export const addHoliday = endpoint({
  method: 'PUT',
  path: '/holidays',
  summary: 'Make one or more days a holiday, or rename them',
  roles: HR_ROLES,
  topics: ['company'],
  input: span.safeExtend({ name: shortText }),
  output: noOutput,
});

export const removeHoliday = endpoint({
  method: 'POST',
  path: '/holidays/:day/remove',
  summary: 'Make a holiday an ordinary day again',
  roles: HR_ROLES,
  topics: ['company'],
  input: z.object({ day }),
  output: noOutput,
});
