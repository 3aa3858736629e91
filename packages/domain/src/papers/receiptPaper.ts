import { PURPOSE_NAMES } from '../contracts/pricing.ts';
import { isolateIn, type Language } from '../language/language.ts';
import { formatRate } from '../money/arithmetic.ts';
import { formatMoney } from '../money/money.ts';
import { METHOD_NAMES, type Receipt } from '../receipts/endpoints.ts';
import { formatDateTime, formatDay } from '../time/format.ts';
import { factsIn, PAPER_LABELS, type Paper } from './paper.ts';

const LABELS = {
  title: { en: 'Receipt', ar: 'وصل قبض' },
  amount: { en: 'Amount received', ar: 'المبلغ المستلم' },
  from: { en: 'Received from', ar: 'استلمنا من' },
  purpose: { en: 'For', ar: 'وذلك عن' },
  method: { en: 'Paid by', ar: 'طريقة الدفع' },
  paidOn: { en: 'Day of payment', ar: 'تاريخ الدفع' },
  contract: { en: 'Contract', ar: 'رقم العقد' },
  rate: { en: 'Dinars for $1', ar: 'سعر صرف الدولار' },
  credited: { en: 'Counted as', ar: 'ما يعادله' },
  issuedAt: { en: 'Issued', ar: 'تاريخ الإصدار' },
  issuer: { en: 'Received by', ar: 'المستلم' },
};

export function receiptPaper(receipt: Receipt, language: Language, timeZone: string): Paper {
  const { companyName, stamp, number, clientName, paid, credited } = receipt;
  const wasConverted = paid.currency !== credited.currency && receipt.purpose !== 'promotion';

  return {
    language,
    companyName,
    stamp,
    number,
    title: LABELS.title[language],
    amount: { label: LABELS.amount[language], value: formatMoney(paid, language) },
    facts: factsIn(language, [
      [LABELS.from, isolateIn(language, clientName)],
      [LABELS.purpose, PURPOSE_NAMES[receipt.purpose][language]],
      [LABELS.method, METHOD_NAMES[receipt.method][language]],
      [LABELS.paidOn, formatDay(receipt.paidOn, language)],
      [LABELS.contract, isolateIn(language, receipt.contractNumber)],
      [LABELS.rate, wasConverted && formatRate(receipt.rate)],
      [LABELS.credited, wasConverted && formatMoney(credited, language)],
      [LABELS.issuedAt, formatDateTime(receipt.issuedAt, timeZone, language)],
    ]),
    signatures: [
      { role: PAPER_LABELS.client[language], name: clientName, path: receipt.clientSignature },
      { role: LABELS.issuer[language], name: receipt.issuerName, path: receipt.issuerSignature },
    ],
  };
}
