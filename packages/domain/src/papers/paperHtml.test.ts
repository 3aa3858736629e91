import { expect, test } from 'vitest';
import type { Language } from '../language/language.ts';
import type { Receipt } from '../receipts/endpoints.ts';
import { paperHtml } from './paperHtml.ts';
import { receiptPaper } from './receiptPaper.ts';

const RECEIPT: Receipt = {
  id: 'receipt',
  number: 'R-2027-0001',
  contractNumber: 'C-2027-0001',
  companyName: 'Sumer Studio',
  stamp: { id: 'stamp', path: '/stamp' },
  clientName: 'Dijla Café',
  clientSignature: 'M1,1L200,200',
  issuerName: 'Noor',
  issuerSignature: 'M2,2L300,100',
  purpose: 'remaining',
  method: 'cash',
  paid: { amount: 500_000, currency: 'IQD' },
  credited: { amount: 337_84, currency: 'USD' },
  rate: 1480_00,
  paidOn: '2027-01-10',
  issuedAt: '2027-01-10T12:05:00.000Z',
};

function printed(language: Language, changes: Partial<Receipt> = {}) {
  return paperHtml(
    receiptPaper({ ...RECEIPT, ...changes }, language, 'Asia/Baghdad'),
    'data:image/webp;base64,AAAA',
  );
}

test.each([
  ['en', 'cash', 'Cash'],
  ['en', 'card', 'Card'],
  ['ar', 'cash', 'نقداً'],
  ['ar', 'card', 'بطاقة'],
] as const)('in %s the method %s is written %s', (language, method, word) => {
  expect(printed(language, { method })).toContain(`<td>${word}</td>`);
});

test('an Arabic receipt reads right to left', () => {
  expect(printed('ar')).toContain('<html lang="ar" dir="rtl">');
});

test("an Arabic receipt's number reads left to right", () => {
  expect(printed('ar')).toContain('<bdi dir="ltr">R-2027-0001</bdi>');
});

test('a name that looks like markup is printed as typed', () => {
  const html = printed('ar', { clientName: '<b>A&B</b>' });

  expect(html).toContain('&#60;b&#62;A&#38;B&#60;/b&#62;');
  expect(html).not.toContain('<b>');
});

test('money in the other currency shows its rate and what it counted as', () => {
  expect(printed('en')).toMatch(/1,480.*\$337\.84/);
});
