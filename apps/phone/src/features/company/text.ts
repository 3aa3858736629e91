import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  newDepartment: { en: 'New department', ar: 'قسم جديد' },
  renameDepartment: { en: 'Rename department', ar: 'تغيير اسم القسم' },
  removeDepartment: { en: 'Remove the department', ar: 'حذف القسم' },
  removeDepartmentTitle: { en: 'Remove this department?', ar: 'هل تحذف هذا القسم؟' },
  departmentName: { en: 'Department name', ar: 'اسم القسم' },
  staffCount: {
    en: { one: '1 person', other: '{{count}} people' },
    ar: {
      one: 'موظف واحد',
      two: 'موظفان',
      few: '{{count}} موظفين',
      many: '{{count}} موظفاً',
      other: '{{count}} موظف',
    },
  },
  companyName: { en: 'Company name', ar: 'اسم الشركة' },
  stamp: { en: 'Stamp', ar: 'الختم' },
  stampHint: {
    en: 'Printed on receipts and contracts. A PNG with a clear background looks best.',
    ar: 'يُطبع على الوصولات والعقود. الأفضل صورة PNG بخلفية شفافة.',
  },
  chooseStamp: { en: 'Choose an image', ar: 'اختر صورة' },
  director: { en: 'Executive director', ar: 'المدير التنفيذي' },
  directorHint: {
    en: 'Requests that the assistant cannot approve go to this manager.',
    ar: 'تُحال إليه الطلبات التي لا يستطيع المساعد الموافقة عليها.',
  },
  timeZone: { en: 'Time zone', ar: 'المنطقة الزمنية' },
  daysOff: { en: 'Weekly days off', ar: 'العطلة الأسبوعية' },
  daysOffHint: { en: 'A change counts from today.', ar: 'يسري التغيير اعتباراً من اليوم.' },
  stageDays: { en: 'Working days for each stage', ar: 'أيام العمل لكل مرحلة' },
  noDepartmentsHint: {
    en: 'Add departments to group staff, expenses and dollar rates.',
    ar: 'أضف الأقسام لتنظيم الموظفين والمصروفات وأسعار الدولار.',
  },
});
