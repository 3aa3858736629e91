import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  task: { en: 'Protocol task', ar: 'مهمة بروتوكول' },
  newTask: { en: 'New task', ar: 'مهمة جديدة' },
  editTask: { en: 'Edit task', ar: 'تعديل المهمة' },
  deleteTask: { en: 'Delete task', ar: 'حذف المهمة' },
  open: { en: 'Open', ar: 'مفتوحة' },
  done: { en: 'Done', ar: 'منجزة' },
  doneAt: { en: 'Done {{time}}', ar: 'أُنجزت {{time}}' },
  unassigned: { en: 'Unassigned', ar: 'بلا مسؤول' },
  progress: { en: '{{done}} of {{total}} done', ar: 'أُنجز {{done}} من {{total}}' },
  title: { en: 'Title', ar: 'العنوان' },
  assignee: { en: 'Assignee', ar: 'المسؤول' },
  dueAt: { en: 'Due', ar: 'الموعد' },
  checklist: { en: 'Checklist', ar: 'الخطوات' },
  step: { en: 'Step {{number}}', ar: 'الخطوة {{number}}' },
  addStep: { en: 'Add a step', ar: 'إضافة خطوة' },
  removeStep: { en: 'Remove step {{number}}', ar: 'حذف الخطوة {{number}}' },
  emptyHint: {
    en: 'HR hands out procedures here, each with a checklist and a deadline.',
    ar: 'توزّع الموارد البشرية الإجراءات هنا، ولكل منها خطوات وموعد.',
  },
});
