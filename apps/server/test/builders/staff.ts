import { randomUUID } from 'node:crypto';
import type { RequestOf } from '@studio/domain/api/endpoint';
import {
  checkIn,
  getAttendanceMonth,
  ruleOnDay,
  setOvertime,
  type Ruling,
} from '@studio/domain/attendance/endpoints';
import type { Money } from '@studio/domain/money/money';
import { getPayroll, getSalaryCard, issuePayroll, markPaid } from '@studio/domain/payroll/endpoints';
import { totalUnder, type AdjustmentKind, type Heading } from '@studio/domain/payroll/lines';
import { paydayOf } from '@studio/domain/payroll/payday';
import { addAdjustment, setSalary } from '@studio/domain/payroll/salaryEndpoints';
import {
  payOutAdvance,
  requestAdvance,
  requestException,
  requestLeave,
} from '@studio/domain/requests/endpoints';
import { addTime, monthOf } from '@studio/domain/time/calendar';
import { saveZone } from '@studio/domain/zones/endpoints';
import type { Company } from '../startCompany.ts';
import { dinars, openOffice } from './clientMoney.ts';

export const JANUARY = '2027-01';
export const FEBRUARY = '2027-02';
export const MARCH = '2027-03';

export const AT_THE_STUDIO = { lat: 33.3152, lng: 44.3661, accuracyM: 10, ageSeconds: 1, isMocked: false };
export const SIX_HUNDRED_METRES_AWAY = { ...AT_THE_STUDIO, lat: 33.320596 };

/** With these and Fridays off, January, February and March have 25, 24 and 23 working days. */
const HOLIDAYS = ['2027-01-06', '2027-03-09', '2027-03-10', '2027-03-11', '2027-03-12', '2027-03-21'];

/**
 * A studio on 2 January 2027, with a zone of 100 m, a shift from 9 to 5 and a rate of 1,480. Its `worker`
 * has the given salary, and what it returns are the things that happen to them.
 */
export async function openStudio(company: Company, base: Money = dinars(900_000)) {
  const { clock, db } = company;
  const setClock = (day: string, time = '10:00') => clock.set(`${day}T${time}+03:00`);
  setClock('2027-01-02');

  const office = await openOffice(company);
  const { accounts, departmentId } = office;
  const hr = await company.hire('hr');
  const manager = await company.hire('management');
  const worker = await company.hire('designer', { name: 'Rania Adel', departmentId });
  const userId = worker.id;

  const zone = {
    id: randomUUID(),
    name: 'Studio',
    place: AT_THE_STUDIO,
    radiusM: 100,
    shiftStart: '09:00',
    shiftEnd: '17:00',
  };
  const changeZone = (changes: Partial<RequestOf<typeof saveZone>>) =>
    hr.call(saveZone, { ...zone, ...changes });
  const changeSalary = (changes: Partial<RequestOf<typeof setSalary>>) =>
    accounts.call(setSalary, { userId, fromMonth: JANUARY, base, commissionBasisPoints: 0, ...changes });

  await db
    .insertInto('holidays')
    .values(HOLIDAYS.map((day) => ({ day, name: 'Holiday' })))
    .execute();
  await changeZone({});
  await changeSalary({});

  function arrive(day: string, minutesLate = 0) {
    clock.set(addTime(`${day}T09:00+03:00`, { minutes: minutesLate }));
    return worker.call(checkIn, AT_THE_STUDIO);
  }

  /** Takes the minutes late by the day of the month. */
  async function arriveLate(month: string, minutesByDay: Record<number, number>) {
    for (const [day, minutes] of Object.entries(minutesByDay))
      await arrive(`${month}-${day.padStart(2, '0')}`, minutes);
  }

  function askException(day: string, time?: string) {
    setClock(day, time);
    return worker.call(requestException, { id: randomUUID(), note: 'At a client' });
  }

  const askAdvance = (advance: Money) => worker.call(requestAdvance, { id: randomUUID(), advance });

  async function takeAdvance(advance: Money) {
    const { id: requestId } = await askAdvance(advance);
    await accounts.call(payOutAdvance, { requestId });
    return requestId;
  }

  /** Moves the clock to that month's payday. */
  async function issue(month: string) {
    setClock(paydayOf(month, 3));
    await accounts.call(issuePayroll, { month });
  }

  async function pay(month: string) {
    await issue(month);
    const { dueDinars } = await accounts.call(getPayroll, { month });
    await accounts.call(markPaid, { month, dinars: dueDinars });
  }

  async function payslip(month: string, personId = userId) {
    const card = await accounts.call(getSalaryCard, { userId: personId, month });
    const figures = card.payslip?.figures;
    const total = (heading: Heading) => figures && totalUnder(heading, figures.lines);

    return {
      ...card.payslip,
      net: figures?.net.amount,
      netDinars: figures?.netDinars,
      base: total('base'),
      bonuses: total('bonuses'),
      overtime: total('overtime'),
      deductions: total('deductions'),
      advances: total('advances'),
      lateDeduction: total('lateDeduction'),
    };
  }

  async function dayOfWork(day: string) {
    const { days } = await hr.call(getAttendanceMonth, { userId, month: monthOf(day) });
    return days.find((entry) => entry.day === day);
  }

  return {
    ...office,
    office,
    hr,
    manager,
    worker,
    userId,
    zoneId: zone.id,
    setClock,
    changeZone,
    changeSalary,
    arrive,
    arriveLate,
    askException,
    askAdvance,
    takeAdvance,
    issue,
    pay,
    payslip,
    dayOfWork,
    askLeave: (firstDay: string, lastDay = firstDay) =>
      worker.call(requestLeave, { id: randomUUID(), firstDay, lastDay }),
    rule: (day: string, ruling: Ruling | null) =>
      hr.call(ruleOnDay, { userId, day, ruling, reason: 'Looked into it' }),
    grantOvertime: (day: string, minutes: number) => hr.call(setOvertime, { userId, day, minutes }),
    adjustPay: (month: string, kind: AdjustmentKind, sum: Money) =>
      accounts.call(addAdjustment, {
        id: randomUUID(),
        userId,
        month,
        kind,
        sum,
        reason: `A ${kind} for the launch`,
      }),
  };
}

export type Studio = Awaited<ReturnType<typeof openStudio>>;
