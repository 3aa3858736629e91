import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  person: { en: 'Person', ar: 'الموظف' },
  day: { en: 'Day', ar: 'يوم محدد' },
  money: { en: 'Money', ar: 'المالية' },
  access: { en: 'Logins and passwords', ar: 'الدخول وكلمات المرور' },
  staff: { en: 'Staff', ar: 'شؤون الموظفين' },
  clients: { en: 'Clients', ar: 'العملاء' },
  production: { en: 'Production', ar: 'الإنتاج' },
  office: { en: 'Front office', ar: 'الاستقبال والتسويق' },
  settings: { en: 'Settings', ar: 'الإعدادات' },
  automatic: { en: 'Automatic', ar: 'تلقائي' },
  because: { en: 'Reason: {{reason}}', ar: 'السبب: {{reason}}' },
});
