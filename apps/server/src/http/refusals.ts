import type { ErrorBody } from '@studio/domain/api/endpoint';
import type { Bilingual, Language } from '@studio/domain/language/language';

const CONFLICT = 409;

interface Reason extends Bilingual {
  /** 409 unless it is given. */
  status?: number;
  /** The input field that a form shows the message under. */
  field?: string;
}

/** They fill the `{{name}}` gaps in a reason. */
type Values = Record<string, string | number | Bilingual>;

/** A "no" that the caller can act on. Throwing one rolls the transaction back. */
export class Refusal extends Error {
  readonly code: string;
  readonly status: number;
  readonly #reason: Reason;
  readonly #values: Values;

  constructor(code: string, reason: Reason, values: Values) {
    super(code);
    this.code = code;
    this.status = reason.status ?? CONFLICT;
    this.#reason = reason;
    this.#values = values;
  }

  bodyIn(language: Language): ErrorBody {
    const message = this.#reason[language].replace(/{{(\w+)}}/g, (_gap, name: string) => {
      const value = this.#values[name];
      return typeof value === 'object' ? value[language] : String(value);
    });

    const { field } = this.#reason;
    return { code: this.code, message, fields: field ? { [field]: message } : undefined };
  }
}

/** Each feature lists its reasons once, then throws `refusal('code')`. */
export function defineRefusals<Code extends string>(
  reasons: Record<Code, Reason>,
): (code: Code, values?: Values) => Refusal {
  return (code, values = {}) => new Refusal(code, reasons[code], values);
}

export const refusal = defineRefusals({
  bad_request: { status: 400, en: 'The request could not be read.', ar: 'تعذّرت قراءة الطلب.' },
  bad_cursor: {
    status: 400,
    field: 'cursor',
    en: 'Start again from the first page.',
    ar: 'ابدأ من الصفحة الأولى.',
  },
  unauthenticated: { status: 401, en: 'Sign in again.', ar: 'سجّل الدخول من جديد.' },
  forbidden: { status: 403, en: 'Your role may not do this.', ar: 'لا يسمح دورك بهذا الإجراء.' },
  password_change_required: {
    status: 403,
    en: 'Choose a password of your own first.',
    ar: 'اختر كلمة مرور خاصة بك أولاً.',
  },
  not_found: { status: 404, en: 'This is no longer available.', ar: 'لم يعد هذا متاحاً.' },
  already_saved: {
    en: 'This was already saved, before your latest changes. Go back and open it to check it.',
    ar: 'سبق حفظ هذا قبل تعديلاتك الأخيرة. ارجع وافتحه للتحقق منه.',
  },
  too_large: { status: 413, en: 'The request is too large.', ar: 'الطلب كبير جداً.' },
  server_error: {
    status: 500,
    en: 'Something went wrong on the server. Try again.',
    ar: 'حدث خطأ في الخادم. حاول مجدداً.',
  },
});

/** For `executeTakeFirstOrThrow`. A row that the caller may not see is answered like one that is not there. */
export function notFound(): Refusal {
  return refusal('not_found');
}
