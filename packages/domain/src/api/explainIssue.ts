import { z } from 'zod';
import type { Bilingual, Language } from '../language/language.ts';
import { formatNumber } from '../language/typing.ts';

const REQUIRED = { en: 'This is required.', ar: 'هذا الحقل مطلوب.' };
const NOT_A_NUMBER = { en: 'Enter a valid number.', ar: 'أدخل رقماً صالحاً.' };
const INVALID = { en: 'This is not valid.', ar: 'هذه القيمة غير صالحة.' };
const BAD_FORMAT: Record<string, Bilingual> = {
  url: { en: 'Enter a full link, starting with https://', ar: 'أدخل رابطاً كاملاً يبدأ بـ https' },
  email: { en: 'Enter a valid email address.', ar: 'أدخل بريداً إلكترونياً صالحاً.' },
};

const explanation = z.object({ en: z.string(), ar: z.string() }).catch(INVALID);

function tooSmall({ origin, minimum, inclusive }: z.core.$ZodRawIssue<z.core.$ZodIssueTooSmall>): Bilingual {
  const least = formatNumber(Number(minimum));

  if (origin === 'array') return { en: `Add at least ${least}.`, ar: `أضف ${least} على الأقل.` };
  if (origin === 'string' && minimum === 1) return REQUIRED;
  if (origin === 'string')
    return { en: `Use at least ${least} characters.`, ar: `أقل عدد للأحرف هو ${least}.` };
  if (inclusive) return { en: `Enter ${least} or more.`, ar: `أدخل ${least} أو أكثر.` };
  return { en: `Enter more than ${least}.`, ar: `أدخل أكثر من ${least}.` };
}

function tooBig({ origin, maximum }: z.core.$ZodRawIssue<z.core.$ZodIssueTooBig>): Bilingual {
  const most = formatNumber(Number(maximum));

  if (origin === 'string')
    return { en: `Use at most ${most} characters.`, ar: `أكبر عدد للأحرف هو ${most}.` };
  return { en: `The most allowed is ${most}.`, ar: `الحد الأعلى هو ${most}.` };
}

function explain(issue: z.core.$ZodRawIssue): Bilingual {
  if (issue.code === 'custom') return explanation.parse(issue.params);
  if (issue.input === undefined || issue.input === null) return REQUIRED;
  if (issue.code === 'too_small') return tooSmall(issue);
  if (issue.code === 'too_big') return tooBig(issue);
  if (issue.code === 'invalid_format') return BAD_FORMAT[issue.format] ?? INVALID;
  if (typeof issue.input === 'number') return NOT_A_NUMBER;
  return INVALID;
}

/** Zod's parse options, so that a form and the server word a fault in the same way. */
export function explainIssuesIn(language: Language): { error: z.core.$ZodErrorMap } {
  return { error: (issue) => explain(issue)[language] };
}
