import { REPORTS, type ReportName } from '@studio/domain/reports/endpoints';
import type { Measure } from '@studio/domain/reports/report';
import type { Company } from './startCompany.ts';

function byLabel(lines: Measure[]) {
  return Object.fromEntries(lines.map(({ label, amount }) => [label.en, amount]));
}

/** A report's amounts, by their English labels. The trend's are by month. */
export async function readReport(company: Company, name: ReportName, month = '2027-01') {
  const manager = await company.hire('management');
  const { trend, figures, breakdowns } = await manager.call(REPORTS[name].read, { month });

  return {
    trend: Object.fromEntries(trend.months.map((each) => [each.month, each.amount])),
    figures: byLabel(figures),
    breakdowns: Object.fromEntries(breakdowns.map(({ title, lines }) => [title.en, byLabel(lines)])),
  };
}
