import { normalizeTyped } from './typing.ts';

/** Stored names and typed searches both pass through here, so that spelling variants match. */
export function foldForSearch(text: string): string {
  return normalizeTyped(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u064b-\u065f\u0670]|ـ/g, '')
    .replace(/ٱ/g, 'ا')
    .replace(/[ىی]/g, 'ي')
    .replace(/ة/g, 'ه')
    .replace(/ک/g, 'ك')
    .replace(/\s+/g, ' ');
}
