import type { Contract } from '../contracts/contract.ts';
import { lastDayOf } from '../contracts/term.ts';
import { isolateIn, type Language } from '../language/language.ts';
import { formatNumber } from '../language/typing.ts';
import { formatMoney } from '../money/money.ts';
import { formatDateTime, formatDay } from '../time/format.ts';
import { factsIn, PAPER_LABELS, type Paper } from './paper.ts';

const LABELS = {
  title: { en: 'Production contract', ar: 'عقد إنتاج' },
  void: { en: 'Void', ar: 'ملغى' },
  amount: { en: 'Contract amount', ar: 'مبلغ العقد' },
  start: { en: 'Starts', ar: 'تاريخ البدء' },
  end: { en: 'Ends', ar: 'تاريخ الانتهاء' },
  months: { en: 'Term in months', ar: 'المدة بالأشهر' },
  posts: { en: 'Posts', ar: 'عدد المنشورات' },
  paidBefore: { en: 'Already paid', ar: 'المدفوع سابقاً' },
  postsBefore: { en: 'Already posted', ar: 'المنشور سابقاً' },
  signedAt: { en: 'Signed', ar: 'تاريخ التوقيع' },
  terms: { en: 'Terms', ar: 'الشروط' },
};

/** Shows what was signed, so renewals change nothing in it. */
export function contractPaper(contract: Contract, language: Language, timeZone: string): Paper {
  const { companyName, stamp, number, clientName, currency, paidBefore, postsBefore, terms, voidReason } =
    contract;

  return {
    language,
    companyName,
    stamp,
    number,
    title: LABELS.title[language],
    warning: voidReason ? `${LABELS.void[language]}: ${isolateIn(language, voidReason)}` : undefined,
    amount: { label: LABELS.amount[language], value: formatMoney(contract, language) },
    facts: factsIn(language, [
      [PAPER_LABELS.client, isolateIn(language, clientName)],
      [LABELS.start, formatDay(contract.startDay, language)],
      [LABELS.end, formatDay(lastDayOf(contract), language)],
      [LABELS.months, formatNumber(contract.months)],
      [LABELS.posts, formatNumber(contract.posts)],
      [LABELS.paidBefore, paidBefore > 0 && formatMoney({ amount: paidBefore, currency }, language)],
      [LABELS.postsBefore, postsBefore > 0 && formatNumber(postsBefore)],
      [LABELS.signedAt, formatDateTime(contract.signedAt, timeZone, language)],
    ]),
    terms: terms ? { label: LABELS.terms[language], value: terms } : undefined,
    signatures: [{ role: PAPER_LABELS.client[language], name: clientName, path: contract.clientSignature }],
  };
}
