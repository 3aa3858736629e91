import type { Bilingual, Language } from '@studio/domain/language/language';
import type { Money } from '@studio/domain/money/money';
import type { Breakdown, Measure, Report, Unit } from '@studio/domain/reports/report';
import type { Spreadsheet } from '@studio/domain/spreadsheets/spreadsheet';
import type { Month } from '@studio/domain/time/calendar';
import { monthText } from '../../language/phrases.ts';
import { writeSpreadsheet } from '../../spreadsheets/writeSpreadsheet.ts';

const UNIT_NAMES: Partial<Record<Unit, Bilingual>> = {
  percent: { en: '%', ar: '%' },
  minutes: { en: 'minutes', ar: 'دقيقة' },
  workMinutes: { en: 'minutes', ar: 'دقيقة' },
  IQD: { en: 'IQD', ar: 'دينار' },
  USD: { en: 'USD', ar: 'دولار' },
};

function valueOf({ unit, amount }: Measure): number | Money | null {
  if (amount === null) return null;
  if (unit === 'IQD' || unit === 'USD') return { amount, currency: unit };
  return unit === 'tenths' ? amount / 10 : amount;
}

export function sectionsOf({ trend, figures, breakdowns }: Report, month: Month): Breakdown[] {
  const { title, unit, months } = trend;

  return [
    { title: monthText(month), lines: figures },
    { title, lines: months.map((each) => ({ label: monthText(each.month), unit, amount: each.amount })) },
    ...breakdowns,
  ];
}

export function exportSections(
  fileName: string,
  language: Language,
  sections: Breakdown[],
): Promise<Spreadsheet> {
  const rows = sections.flatMap(({ title, lines }) => lines.map((line) => ({ title, ...line })));

  return writeSpreadsheet(
    fileName,
    language,
    [
      { title: { en: 'Section', ar: 'الباب' }, value: ({ title }) => title[language], width: 32 },
      { title: { en: 'Item', ar: 'البند' }, value: ({ label }) => label[language], width: 32 },
      { title: { en: 'Value', ar: 'القيمة' }, value: (row) => valueOf(row) },
      { title: { en: 'Unit', ar: 'الوحدة' }, value: ({ unit }) => UNIT_NAMES[unit]?.[language] ?? null },
    ],
    rows,
  );
}
