import * as endpoints from '@studio/domain/payroll/endpoints';
import * as salaryEndpoints from '@studio/domain/payroll/salaryEndpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { deletionCheckRoute } from '../trash/deletionCheckRoute.ts';
import { addAdjustment } from './addAdjustment.ts';
import { answerDispute } from './answerDispute.ts';
import { exportPayroll } from './exportPayroll.ts';
import { getSalaryCard } from './getSalaryCard.ts';
import { issuePayroll, reissuePayslip } from './issuePayroll.ts';
import { markPaid } from './markPaid.ts';
import { raiseDispute } from './raiseDispute.ts';
import { listDisputes } from './readDisputes.ts';
import { getPayroll, getPayrollTasks, listPayslips } from './readPayroll.ts';
import { runPayroll } from './runPayroll.ts';
import { listSalaries, readSalaries, setSalary } from './salaries.ts';
import { trashAdjustment, trashedAdjustment } from './trashAdjustment.ts';
import { obstacleToDeletingSalary, trashedSalary, trashSalary } from './trashSalary.ts';
import { withdrawDispute } from './withdrawDispute.ts';

export const payroll: Feature = {
  routes: [
    route(endpoints.getSalaryCard, getSalaryCard),
    route(endpoints.listPayslips, listPayslips),
    route(endpoints.getPayroll, getPayroll),
    route(endpoints.getPayrollTasks, getPayrollTasks),
    route(endpoints.exportPayroll, exportPayroll),
    route(endpoints.listDisputes, listDisputes),
    writeRoute(endpoints.issuePayroll, issuePayroll),
    writeRoute(endpoints.reissuePayslip, reissuePayslip),
    writeRoute(endpoints.markPaid, markPaid),
    writeRoute(endpoints.raiseDispute, raiseDispute),
    writeRoute(endpoints.withdrawDispute, withdrawDispute),
    writeRoute(endpoints.answerDispute, answerDispute),

    route(salaryEndpoints.listSalaries, listSalaries),
    route(salaryEndpoints.getSalaries, ({ db }, { userId }) => readSalaries(db, userId)),
    deletionCheckRoute(salaryEndpoints.checkSalaryDeletion, ({ db }, id) => obstacleToDeletingSalary(db, id)),
    writeRoute(salaryEndpoints.setSalary, setSalary),
    writeRoute(salaryEndpoints.trashSalary, trashSalary),
    writeRoute(salaryEndpoints.addAdjustment, addAdjustment),
    writeRoute(salaryEndpoints.trashAdjustment, trashAdjustment),
  ],
  jobs: [runPayroll],
  trashKinds: [trashedAdjustment, trashedSalary],
};
