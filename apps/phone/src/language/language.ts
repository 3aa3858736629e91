import type { Language } from '@studio/domain/language/language';
import { createContext, use } from 'react';

/** Each in its own language, so that a person can find theirs whichever is showing. */
export const LANGUAGE_CHOICES: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'ar', label: 'العربية' },
];

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useDirection(): 'ltr' | 'rtl' {
  return useLanguage() === 'ar' ? 'rtl' : 'ltr';
}
