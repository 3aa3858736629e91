import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { created, day, id, instant, longText, named, noOutput, shortText } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';

const MAX_PARTY_SIZE = 500;
const HOSTS = ['pr', 'management'] as const;

export const GUEST_READERS = [...HOSTS, 'operations'] as const;

const guest = z.object({
  id,
  source: z.enum(['appointment', 'visitor', 'by_hand']),
  name: z.string(),
  at: instant,
  partySize: z.int(),
  host: named.nullable(),
  refreshments: z.string(),
  /** Null while the guest is expected. */
  servedAt: instant.nullable(),
});

export type Guest = z.infer<typeof guest>;

const guestDetails = z.object({
  id,
  name: shortText,
  at: instant,
  partySize: z.int().min(1).max(MAX_PARTY_SIZE),
  hostId: id.nullable().default(null),
  refreshments: longText.default(''),
});

export const listGuests = endpoint({
  method: 'GET',
  path: '/guests',
  summary: "List a day's guests by their time",
  roles: GUEST_READERS,
  topics: ['hospitality'],
  input: pageRequest.extend({ day }),
  output: pageOf(guest),
});

export const addGuest = endpoint({
  method: 'POST',
  path: '/guests',
  summary: 'Add a guest by hand',
  roles: HOSTS,
  topics: ['hospitality'],
  input: guestDetails,
  output: created,
});

export const updateGuest = endpoint({
  method: 'PUT',
  path: '/guests/:id',
  summary: "Change a guest's details",
  roles: HOSTS,
  topics: ['hospitality'],
  input: guestDetails,
  output: noOutput,
});

export const markGuestServed = endpoint({
  method: 'PUT',
  path: '/guests/:id/served',
  summary: 'Mark a guest as served, or as expected again',
  roles: HOSTS,
  topics: ['hospitality'],
  input: z.object({ id, isServed: z.boolean() }),
  output: noOutput,
});

export const removeGuest = endpoint({
  method: 'POST',
  path: '/guests/:id/remove',
  summary: 'Take a guest off the list. Their appointment or visit stays',
  roles: HOSTS,
  topics: ['hospitality'],
  input: z.object({ id }),
  output: noOutput,
});
