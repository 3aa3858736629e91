import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  department_name_taken: {
    field: 'name',
    en: 'A department already has this name.',
    ar: 'يوجد قسم بهذا الاسم.',
  },
  department_has_staff: {
    en: 'Move its staff to another department first, including those who have left.',
    ar: 'انقل موظفيه إلى قسم آخر أولاً، بمن فيهم من ترك العمل.',
  },
  department_is_sales: {
    en: 'This is the sales department. Choose another under Dollar rates first.',
    ar: 'هذا قسم المبيعات. اختر قسماً آخر من أسعار الدولار أولاً.',
  },
  department_has_records: {
    en: 'This department has expenses or dollar rates, so it cannot be removed. You can rename it.',
    ar: 'لهذا القسم مصروفات أو أسعار دولار، فلا يمكن حذفه. يمكنك تغيير اسمه.',
  },
});
