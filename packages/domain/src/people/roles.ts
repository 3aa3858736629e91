import type { Bilingual } from '../language/language.ts';

export const STAFF_ROLES = [
  'management',
  'operations',
  'preparer',
  'photographer',
  'editor',
  'designer',
  'publisher',
  'sales',
  'marketing',
  'accounts',
  'hr',
  'pr',
  'guard',
] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export const ALL_ROLES = ['client', ...STAFF_ROLES] as const;
export type Role = (typeof ALL_ROLES)[number];

export const ROLE_NAMES: Record<Role, Bilingual> = {
  client: { en: 'Client', ar: 'عميل' },
  management: { en: 'Management', ar: 'الإدارة' },
  operations: { en: 'Operations', ar: 'العمليات' },
  preparer: { en: 'Preparer', ar: 'معدّ المحتوى' },
  photographer: { en: 'Photographer', ar: 'المصوّر' },
  editor: { en: 'Editor', ar: 'المونتير' },
  designer: { en: 'Designer', ar: 'المصمّم' },
  publisher: { en: 'Publisher', ar: 'الناشر' },
  sales: { en: 'Sales', ar: 'المبيعات' },
  marketing: { en: 'Marketing', ar: 'التسويق' },
  accounts: { en: 'Accounts', ar: 'الحسابات' },
  hr: { en: 'HR', ar: 'الموارد البشرية' },
  pr: { en: 'Public relations', ar: 'العلاقات العامة' },
  guard: { en: 'Guard', ar: 'الحارس' },
};
