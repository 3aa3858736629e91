import { z } from 'zod';
import type { Bilingual } from '../language/language.ts';
import { normalizeTyped } from '../language/typing.ts';

/** The options of a `refine` whose failure is explained in both languages. */
export function explained(message: Bilingual, field?: string): { params: Bilingual; path: string[] } {
  return { params: message, path: field ? [field] : [] };
}

const OUT_OF_RANGE = explained({
  en: 'Choose a date between 2000 and 2099.',
  ar: 'اختر تاريخاً بين 2000 و2099.',
});
const UTC_WITH_MILLISECONDS = /\.\d{3}Z$/;

function isInThisCentury(date: string): boolean {
  return date.startsWith('20');
}

function toUtc(time: string): string {
  return UTC_WITH_MILLISECONDS.test(time) ? time : new Date(time).toISOString();
}

export const id = z.uuid().toLowerCase();

/** For a time in a reply that is worked out from another, such as an end, and so may fall outside the century. */
export const derivedInstant = z.iso.datetime({ offset: true, abort: true }).overwrite(toUtc);
export const derivedDay = z.iso.date();
export const derivedMonth = z.string().regex(/^\d{4}-\d\d$/);

export const instant = derivedInstant.refine(isInThisCentury, OUT_OF_RANGE);
export const day = derivedDay.refine(isInThisCentury, OUT_OF_RANGE);
export const month = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/);

/** A name or a title. */
export const shortText = z.string().trim().min(1).max(120);
/** A note or a reason, which may be empty. Add `.min(1)` where it may not. */
export const longText = z.string().trim().max(4000);
export const searchText = z.string().max(120).optional();
export const webLink = z.string().overwrite(normalizeTyped).min(1).max(2000).pipe(z.httpUrl());

/** A yes-or-no filter, which reaches the server as text in the query. */
export const flag = z.union([z.boolean(), z.stringbool()]).optional();

/** The `file` of an endpoint that sets `maxFileBytes`. */
export const fileBytes = z.instanceof(Uint8Array);

export const noInput = z.object({});
export const noOutput = z.void();
export const created = z.object({ id });

/** Enough of a person, a client or a department to show it and to open it. */
export const named = z.object({ id, name: z.string() });
export type Named = z.infer<typeof named>;
