import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import {
  created,
  day,
  derivedDay,
  flag,
  id,
  longText,
  month,
  noInput,
  noOutput,
  searchText,
} from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { PAY_ROLES } from '../employment/employment.ts';
import { personMonth } from '../employment/endpoints.ts';
import { positiveMoney } from '../money/money.ts';
import { STAFF_ROLES } from '../people/roles.ts';
import { spreadsheet } from '../spreadsheets/spreadsheet.ts';
import { dispute, disputeOutcome, payslip } from './payslip.ts';

const PAY_TOPICS = [
  'payroll',
  'attendance',
  'requests',
  'clientMoney',
  'dollarRates',
  'company',
  'people',
  'trash',
] as const;

const oneMonth = z.object({ month });

export const getSalaryCard = endpoint({
  method: 'GET',
  path: '/payroll/:month/payslips/:userId',
  summary: "Read a person's payslip, or the estimate so far. Most staff may read only their own",
  roles: STAFF_ROLES,
  topics: PAY_TOPICS,
  input: personMonth,
  output: z.object({ payslip: payslip.nullable(), payday: derivedDay, disputes: z.array(dispute) }),
});

export const listPayslips = endpoint({
  method: 'GET',
  path: '/payroll/:month/payslips',
  summary: "List a month's payslips by name",
  roles: PAY_ROLES,
  topics: PAY_TOPICS,
  input: pageRequest.extend({ month, search: searchText }),
  output: pageOf(payslip),
});

export const getPayroll = endpoint({
  method: 'GET',
  path: '/payroll/:month',
  summary: "Total a month's payroll",
  roles: PAY_ROLES,
  topics: PAY_TOPICS,
  input: oneMonth,
  output: z.object({
    payday: derivedDay,
    totalDinars: z.int(),
    /** Of the payslips that are issued and not yet paid. */
    dueDinars: z.int(),
    counts: z.record(payslip.shape.status, z.int()),
  }),
});

export const exportPayroll = endpoint({
  method: 'GET',
  path: '/payroll/:month/spreadsheet',
  summary: "Export a month's payroll",
  roles: PAY_ROLES,
  topics: [],
  input: oneMonth,
  output: spreadsheet,
});

export const getPayrollTasks = endpoint({
  method: 'GET',
  path: '/payroll-tasks',
  summary: 'Count what waits for accounts',
  roles: PAY_ROLES,
  topics: ['payroll', 'requests', 'company'],
  input: noInput,
  output: z.object({
    nextPayday: day,
    oldestUnpaidMonth: month.nullable(),
    unpaidPayslips: z.int(),
    advancesToPayOut: z.int(),
    openDisputes: z.int(),
  }),
});

export const issuePayroll = endpoint({
  method: 'POST',
  path: '/payroll/:month/issue',
  summary: "Issue a finished month's remaining payslips, without waiting for the job",
  roles: PAY_ROLES,
  topics: ['payroll'],
  input: oneMonth,
  output: noOutput,
});

export const reissuePayslip = endpoint({
  method: 'POST',
  path: '/payroll/:month/payslips/:userId/reissue',
  summary:
    'Send an unpaid payslip again, taking up corrected settings and a corrected rate for its first day of issue',
  roles: PAY_ROLES,
  topics: ['payroll'],
  input: personMonth,
  output: noOutput,
});

export const markPaid = endpoint({
  method: 'POST',
  path: '/payroll/:month/pay',
  summary:
    "Mark a month's issued payslips as paid, or one person's. `dinars` is the total that the caller saw",
  roles: PAY_ROLES,
  topics: ['payroll'],
  input: oneMonth.extend({ userId: id.optional(), dinars: z.int() }),
  output: noOutput,
});

export const raiseDispute = endpoint({
  method: 'POST',
  path: '/disputes',
  summary: "Dispute one of the caller's own payslips",
  roles: STAFF_ROLES,
  topics: ['payroll'],
  input: z.object({ id, month, day: day.nullable().default(null), text: longText.min(1) }),
  output: created,
});

export const withdrawDispute = endpoint({
  method: 'POST',
  path: '/disputes/:disputeId/withdraw',
  summary: "Withdraw one of the caller's own disputes, before it is answered",
  roles: STAFF_ROLES,
  topics: ['payroll'],
  input: z.object({ disputeId: id }),
  output: noOutput,
});

export const listDisputes = endpoint({
  method: 'GET',
  path: '/disputes',
  summary: 'List disputes, latest first',
  roles: PAY_ROLES,
  topics: ['payroll'],
  input: pageRequest.extend({ open: flag }),
  output: pageOf(dispute),
});

export const answerDispute = endpoint({
  method: 'POST',
  path: '/disputes/:disputeId/answer',
  summary: 'Uphold or reject a dispute in writing. Upholding excuses its day, and adds `award` as a bonus',
  roles: PAY_ROLES,
  topics: ['payroll', 'attendance'],
  input: z.object({
    disputeId: id,
    outcome: disputeOutcome,
    answer: longText.min(1),
    award: positiveMoney.nullable().default(null),
  }),
  output: noOutput,
});
