import { randomUUID } from 'node:crypto';
import type { StaffRole } from '@studio/domain/people/roles';
import {
  createProtocolTask,
  getProtocolTask,
  tickProtocolStep,
} from '@studio/domain/protocolTasks/endpoints';
import { addTime } from '@studio/domain/time/calendar';
import type { Company } from '../startCompany.ts';

/** A task of two steps that is due tomorrow. */
export async function addProtocolTask(company: Company, role: StaffRole = 'guard') {
  const hr = await company.hire('hr');
  const assignee = await company.hire(role);
  const fields = {
    id: randomUUID(),
    title: 'Monthly safety round',
    assigneeId: assignee.id,
    dueAt: addTime(company.clock.now(), { days: 1 }),
    steps: ['Check the extinguishers', 'Test the alarm'].map((text) => ({ id: randomUUID(), text })),
  };
  const { id: taskId } = await hr.call(createProtocolTask, fields);

  return {
    hr,
    assignee,
    taskId,
    fields,
    task: () => hr.call(getProtocolTask, { taskId }),
    tick: (step: number, isDone = true) =>
      assignee.call(tickProtocolStep, { taskId, stepId: fields.steps[step].id, isDone }),
  };
}
