import { hash, randomUUID } from 'node:crypto';
import type { Endpoint } from '@studio/domain/api/endpoint';
import { z } from 'zod';
import type { Database } from '../../src/database/connect.ts';
import { SIGNATURE } from '../builders/clientMoney.ts';

export type Schema = z.core.JSONSchema.JSONSchema;

/** The fields that hold each table's ids. A plain `id` goes by the start of its endpoint's path. */
const ID_FIELDS = {
  appointments: ['appointmentId'],
  campaigns: ['campaignId', '/campaigns'],
  clients: ['clientId', 'subjectId', '/clients'],
  contracts: ['contractId', 'replacementId'],
  conversations: ['conversationId'],
  departments: ['departmentId'],
  designTasks: ['/design-tasks'],
  disputes: ['disputeId'],
  editRequests: ['requestId'],
  episodes: ['episodeId', 'episodeIds', '/episodes'],
  expenses: ['/expenses'],
  guests: ['/guests'],
  leads: ['leadId'],
  media: ['mediaId', 'imageId', 'imageIds', 'photoId', 'stampId'],
  messages: ['messageId'],
  notes: ['/notes'],
  payAdjustments: ['/pay-adjustments', 'refId'],
  payments: ['paymentId', '/payments'],
  platformAccounts: ['accountId'],
  privateNotes: ['/private-notes'],
  programs: ['programId', '/programs'],
  protocolSteps: ['stepId'],
  protocolTasks: ['taskId', '/protocol-tasks'],
  questionTemplates: ['templateId', '/question-templates'],
  receipts: ['receiptId', 'replacesId', '/receipts'],
  requests: ['requestId'],
  trash: ['/trash'],
  users: ['userId', 'memberIds', 'hostId', 'assigneeId', 'directorId'],
  videos: ['videoId'],
  visitors: ['visitorId'],
  zones: ['zoneId', '/zones'],
};

/** Near the test clock's day. */
const BY_FORMAT = {
  date: ['2027-01-10', '2027-01-07', '2027-01-25'],
  'date-time': ['2027-01-25T07:00:00.000Z', '2027-01-10T09:00:00.000Z'],
};
const BY_PATTERN = ['2027-01', '2026-12', '09:00', '17:00', SIGNATURE];
const BY_NAME = {
  cursor: undefined,
  email: 'samer@example.com',
  file: new TextEncoder().encode('Name,Price,Currency\nReel,250000,IQD'),
  phone: '+9647701234567',
  postUrl: 'https://example.com/reel',
  rate: 1480_00,
  search: '',
  timeZone: 'Asia/Baghdad',
};

export function schemaOf(endpoint: Endpoint): Schema {
  return z.toJSONSchema(endpoint.input, { io: 'input', unrepresentable: 'any' });
}

export function fieldsOf({
  properties = {},
  propertyNames,
  additionalProperties,
}: Schema): [string, Schema][] {
  return propertyNames?.enum?.map((key) => [key, additionalProperties]) ?? Object.entries(properties);
}

export async function readIdsByField(db: Database) {
  const ids: Record<string, string[]> = {};

  for (const [table, fields] of Object.entries(ID_FIELDS)) {
    const rows = await db.selectFrom(table).select('id').execute();
    for (const field of fields) (ids[field] ??= []).push(...rows.map((row) => row.id));
  }
  for (const { id, role } of await db.selectFrom('users').select(['id', 'role']).execute()) {
    (ids[`${role}Id`] ??= []).push(id);
  }
  return ids;
}

function textsFor({ format, pattern }: Schema, realIds = [randomUUID()]): string[] {
  if (format === 'uuid') return realIds.length > 0 ? realIds : [randomUUID()];
  if (format in BY_FORMAT) return BY_FORMAT[format];
  return pattern ? BY_PATTERN.filter((text) => new RegExp(pattern).test(text)) : ['plaintext1'];
}

/** A value that fits the schema, and that names real records. Each `guess` makes its own choices. */
export function plausible(
  schema: Schema,
  name: string,
  ids: Record<string, string[]> = {},
  guess = 0,
): unknown {
  const { anyOf, required = [], minimum = 0, maximum = Infinity } = schema;
  const choose = (options: unknown[], question: string) =>
    options[hash('md5', `${guess} ${name} ${question}`, 'buffer').readUInt32BE() % options.length];

  if (name in BY_NAME) return BY_NAME[name];
  if (anyOf) return plausible(choose(anyOf, 'type'), name, ids, guess);
  if (schema.enum) return choose(schema.enum, 'value');

  switch (schema.type) {
    case 'object': {
      const given = fieldsOf(schema).filter(([key]) => required.includes(key) || choose([true, false], key));
      return Object.fromEntries(given.map(([key, field]) => [key, plausible(field, key, ids, guess)]));
    }
    case 'array':
      return [plausible(schema.items, name, ids, guess)];
    case 'string':
      return choose(textsFor(schema, ids[name]), 'value');
    case 'integer':
    case 'number':
      return Math.min(maximum, Math.max(minimum, choose([1, 30, 2027], 'value')));
    case 'boolean':
      return choose([true, false], 'value');
    default:
      return null;
  }
}
