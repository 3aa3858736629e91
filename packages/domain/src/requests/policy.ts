import { inBothLanguages, type Bilingual } from '../language/language.ts';
import { formatMoney, type Money } from '../money/money.ts';

const ADVANCE_PERCENT = 30;
const EXCEPTIONS_PER_MONTH = 2;

export interface Review {
  verdict: 'auto_approved' | 'referred';
  reason: Bilingual;
}

function approve(reason: Bilingual): Review {
  return { verdict: 'auto_approved', reason };
}

function refer(reason: Bilingual): Review {
  return { verdict: 'referred', reason };
}

export const REVIEW_UNAVAILABLE = refer({
  en: 'automatic review unavailable',
  ar: 'المراجعة الآلية غير متاحة',
});

/** The working days that a request takes from one year, and that year's balance before it. */
export interface LeaveInYear {
  year: number;
  asked: number;
  balance: number;
}

function explainLeave({ year, asked, balance }: LeaveInYear): Bilingual {
  const en = `${asked} working ${asked === 1 ? 'day' : 'days'} from a ${year} balance of ${balance}`;
  const ar = `أيام العمل المطلوبة: ${asked}، ورصيد سنة ${year} هو ${balance}.`;

  return asked <= balance
    ? { en: `${en} leaves ${balance - asked}.`, ar: `${ar} المتبقي بعدها: ${balance - asked}.` }
    : {
        en: `${en} would leave ${asked - balance} unpaid.`,
        ar: `${ar} ما سيكون بلا راتب: ${asked - balance}.`,
      };
}

export function reviewLeave(years: LeaveInYear[]): Review {
  const reason = inBothLanguages((language) => years.map((year) => explainLeave(year)[language]).join(' '));
  return years.every(({ asked, balance }) => asked <= balance) ? approve(reason) : refer(reason);
}

export function advanceLimit(base: Money): Money {
  return { amount: Math.floor((base.amount * ADVANCE_PERCENT) / 100), currency: base.currency };
}

/** The advance is in the salary's currency. */
export function reviewAdvance(asked: Money, base: Money | undefined, hasOpenAdvance: boolean): Review {
  if (!base)
    return refer({
      en: 'There is no salary on record to measure it against.',
      ar: 'لا يوجد راتب مسجّل تُقاس عليه السلفة.',
    });
  if (hasOpenAdvance)
    return refer({ en: 'An earlier advance is still open.', ar: 'توجد سلفة سابقة لم تُسدَّد بعد.' });

  const limit = advanceLimit(base);
  const en = `${ADVANCE_PERCENT}% of the base salary (${formatMoney(limit, 'en')})`;
  const ar = `${ADVANCE_PERCENT}% من الراتب الأساسي (${formatMoney(limit, 'ar')})`;

  if (asked.amount > limit.amount) return refer({ en: `It is more than ${en}.`, ar: `المبلغ يتجاوز ${ar}.` });
  return approve({
    en: `It is within ${en}, and no advance is open.`,
    ar: `المبلغ ضمن ${ar}، ولا توجد سلفة قائمة.`,
  });
}

/** `nth` counts this request too. */
export function reviewException(nth: number): Review {
  const reason = {
    en: `This is exception ${nth} of the month, and the first ${EXCEPTIONS_PER_MONTH} pass by themselves.`,
    ar: `هذا الاستثناء رقم ${nth} في الشهر، وحدّ الموافقة التلقائية هو ${EXCEPTIONS_PER_MONTH}.`,
  };
  return nth <= EXCEPTIONS_PER_MONTH ? approve(reason) : refer(reason);
}
