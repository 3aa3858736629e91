import { randomUUID } from 'node:crypto';
import { tickProtocolStep } from '@studio/server/features/protocolTasks/checklist';
import { createProtocolTask } from '@studio/server/features/protocolTasks/saveProtocolTask';
import type { Demo } from './demo.ts';

const STORIES = [
  {
    title: 'جولة السلامة الشهرية',
    role: 'guard',
    dueInDays: -1,
    ticked: 2,
    texts: ['فحص مطافئ الحريق', 'تجربة جرس الإنذار', 'التأكد من خلو مخرج الطوارئ'],
  },
  {
    title: 'Welcome the new editor',
    role: 'hr',
    dueInDays: 2,
    ticked: 1,
    texts: [
      'Sign the employment contract',
      'Copy the national ID',
      'Hand over the badge',
      'Explain check-in',
    ],
  },
  {
    title: 'Yearly equipment count',
    role: 'editor',
    dueInDays: 4,
    ticked: 0,
    texts: ['List the drives at your desk', 'Sign the custody form'],
  },
  {
    title: 'تجديد تصاريح التصوير',
    role: 'pr',
    dueInDays: -2,
    ticked: 2,
    texts: ['تقديم الطلب', 'استلام التصاريح'],
  },
] as const;

export async function seedProtocolTasks(demo: Demo): Promise<void> {
  for (const { title, role, dueInDays, ticked, texts } of STORIES) {
    const assignee = demo.people[role];
    const steps = texts.map((text) => ({ id: randomUUID(), text }));
    const task = { id: randomUUID(), title, assigneeId: assignee.id, dueAt: demo.at(dueInDays, 15), steps };
    await createProtocolTask(demo.as(demo.people.hr, demo.at(-5, 10)), task);

    for (const step of steps.slice(0, ticked)) {
      await tickProtocolStep(demo.as(assignee, demo.at(-3, 13)), {
        taskId: task.id,
        stepId: step.id,
        isDone: true,
      });
    }
  }
}
