import type { Bilingual, Language } from '@studio/domain/language/language';
import { RATE_DECIMALS } from '@studio/domain/money/arithmetic';
import { totalUnder, type Heading } from '@studio/domain/payroll/lines';
import { PAYSLIP_STATUS_NAMES, type Payslip } from '@studio/domain/payroll/payslip';
import type { Spreadsheet } from '@studio/domain/spreadsheets/spreadsheet';
import { dayOf, type Month } from '@studio/domain/time/calendar';
import type { RequestContext } from '../../context.ts';
import { writeSpreadsheet, type Column } from '../../spreadsheets/writeSpreadsheet.ts';
import { payslipsOf } from './readPayroll.ts';

function totalColumn(heading: Heading, title: Bilingual): Column<Payslip> {
  return {
    title,
    value: ({ figures }) => figures && { ...figures.net, amount: totalUnder(heading, figures.lines) },
  };
}

function columnsIn(language: Language): Column<Payslip>[] {
  return [
    { title: { en: 'Name', ar: 'الاسم' }, value: ({ name }) => name, width: 30 },
    { title: { en: 'Status', ar: 'الحالة' }, value: ({ status }) => PAYSLIP_STATUS_NAMES[status][language] },
    { title: { en: 'Currency', ar: 'العملة' }, value: ({ figures }) => figures && figures.net.currency },
    totalColumn('base', { en: 'Base', ar: 'الأساسي' }),
    totalColumn('bonuses', { en: 'Bonuses', ar: 'المكافآت' }),
    totalColumn('overtime', { en: 'Overtime', ar: 'الوقت الإضافي' }),
    totalColumn('deductions', { en: 'Deductions', ar: 'الاستقطاعات' }),
    totalColumn('advances', { en: 'Advances', ar: 'السلف' }),
    totalColumn('lateDeduction', { en: 'Lateness', ar: 'التأخير' }),
    totalColumn('carriedForward', { en: 'Carried forward', ar: 'المرحّل' }),
    { title: { en: 'Net', ar: 'الصافي' }, value: ({ figures }) => figures && figures.net },
    {
      title: { en: 'Dollar rate', ar: 'سعر الدولار' },
      value: ({ figures }) => (figures?.rate ? figures.rate / 10 ** RATE_DECIMALS : null),
    },
    {
      title: { en: 'Net in dinars', ar: 'الصافي بالدينار' },
      value: ({ figures }) => figures && { amount: figures.netDinars, currency: 'IQD' },
    },
  ];
}

export async function exportPayroll(
  { db, now, timeZone, language }: RequestContext,
  { month }: { month: Month },
): Promise<Spreadsheet> {
  const payslips = await payslipsOf(db, dayOf(now, timeZone), { month });
  return writeSpreadsheet(`payroll-${month}`, language, columnsIn(language), payslips);
}
