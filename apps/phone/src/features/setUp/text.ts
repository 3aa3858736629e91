import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  title: { en: 'Still to set up', ar: 'ما بقي من الإعداد' },
  company: { en: 'Company name and stamp', ar: 'اسم الشركة وختمها' },
  companyHint: { en: 'Contracts and receipts need them.', ar: 'تحتاجهما العقود والوصولات.' },
  zone: { en: 'Zone and shift', ar: 'موقع العمل والدوام' },
  zoneHint: {
    en: 'Checking in needs them. HR can add them too.',
    ar: 'يحتاجهما تسجيل الحضور، ويمكن للموارد البشرية إضافتهما.',
  },
  dollarRates: { en: 'The dollar rate for sales', ar: 'سعر الدولار لقسم المبيعات' },
  dollarRatesHint: {
    en: 'Taking money needs it. Accounts can set it too.',
    ar: 'يحتاجه استلام المبالغ، ويمكن للحسابات تحديده.',
  },
  staff: { en: 'Logins for your staff', ar: 'حسابات الموظفين' },
  staffHint: { en: 'Each person gets a one-use password.', ar: 'يحصل كل موظف على كلمة مرور لمرة واحدة.' },
  salaries: { en: 'A salary for everyone', ar: 'راتب لكل موظف' },
  salariesHint: {
    en: 'A payslip is held without one. Accounts can enter them too.',
    ar: 'تُعلَّق القسيمة من دونه، ويمكن للحسابات إدخاله.',
  },
  studioPlace: { en: "The studio's location", ar: 'موقع الاستوديو' },
  studioPlaceHint: {
    en: 'Clients need it for directions to their shoot.',
    ar: 'يحتاجه العملاء للوصول إلى موعد التصوير.',
  },
});
