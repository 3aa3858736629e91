import { randomUUID } from 'node:crypto';
import { fieldsOf, plausible, type Schema } from './plausibleInput.ts';

/** For a field that states no limit. */
const VERY_MANY = 5000;

const WRONG_TYPES = [undefined, null, [{}]];
const ODD_TEXTS = [' ', 'nul \0', 'half an emoji \ud83d', `%_\\'"<b>{{x}}$1 \u202e٣`];
const BY_FORMAT = {
  uuid: ['not-an-id', randomUUID()],
  date: ['0000-01-01', '2000-01-01', '2027-02-30', '2099-12-31', '9999-12-31'],
  'date-time': [
    '2000-01-01T00:00:00Z',
    '2027-01-10T25:00:00Z',
    '2099-12-31T23:59:59.999Z',
    '9999-12-31T23:59:59-23:59',
  ],
};
const NEAR_PATTERNS = ['', '2000-01', '2027-13', '2099-12', '00:00', '23:59', '24:00'];
const BY_NAME = {
  file: [[], [0, 255, 0], [0x50, 0x4b, 3, 4]].map((bytes) => new Uint8Array(bytes)),
  cursor: [1, 2, 3].flatMap((columns) =>
    ['text', 1e300].map((value) =>
      Buffer.from(JSON.stringify(Array(columns).fill(value))).toString('base64url'),
    ),
  ),
};

function textVariants({ format, pattern, maxLength = VERY_MANY }: Schema) {
  if (format in BY_FORMAT) return BY_FORMAT[format];
  if (pattern) return NEAR_PATTERNS;

  // Unicode normalisation turns this one character into eighteen.
  return [...ODD_TEXTS, 'ﷺ'.repeat(maxLength), 'x'.repeat(maxLength + 1)];
}

function numberVariants({ minimum = -1e300, maximum = 1e300 }: Schema) {
  return [...new Set([minimum - 1, minimum, 0, 0.5, 2 ** 31, maximum, maximum + 1, 'NaN'])];
}

function listVariants(
  { items, maxItems = VERY_MANY }: Schema,
  name: string,
  [item] = [plausible(items, name)],
) {
  const repeated = [0, 2, maxItems, maxItems + 1].map((length) => Array(length).fill(item));
  return [...repeated, ...variantsOf(items, name, item).map((variant) => [variant])];
}

/** Copies of the object in which one field, however deep, is malformed, oversized, or at or past a limit. */
export function withOneFieldChanged(schema: Schema, valid: object): object[] {
  return fieldsOf(schema).flatMap(([name, field]) =>
    [...WRONG_TYPES, ...variantsOf(field, name, valid[name] ?? undefined)].map((variant) => ({
      ...valid,
      [name]: variant,
    })),
  );
}

function variantsOf(schema: Schema, name: string, valid: unknown): unknown[] {
  if (name in BY_NAME) return BY_NAME[name];
  if (schema.anyOf) return schema.anyOf.flatMap((option) => variantsOf(option, name, valid));
  if (schema.enum) return [...schema.enum, 'constructor'];

  switch (schema.type) {
    case 'object':
      return withOneFieldChanged(schema, valid ?? plausible(schema, name));
    case 'array':
      return listVariants(schema, name, valid);
    case 'string':
      return textVariants(schema);
    case 'integer':
    case 'number':
      return numberVariants(schema);
    case 'boolean':
      return [!valid];
    default:
      return [];
  }
}
