import type { Bilingual, Language } from '../language/language.ts';
import type { MediaLink } from '../media/endpoints.ts';

export interface PaperFact {
  label: string;
  value: string;
}

/** A signed document in one language. The preview and the printed page are both drawn from it. */
export interface Paper {
  language: Language;
  companyName: string;
  stamp: MediaLink;
  title: string;
  number: string;
  /** Shown across the top of a document that no longer holds. */
  warning?: string;
  amount: PaperFact;
  facts: PaperFact[];
  terms?: PaperFact;
  signatures: { role: string; name: string; path: string }[];
}

export const PAPER_LABELS = {
  client: { en: 'Client', ar: 'العميل' },
  stamp: { en: 'Company stamp', ar: 'ختم الشركة' },
};

/** Leaves out the facts that do not apply. */
export function factsIn(language: Language, facts: [Bilingual, string | false][]): PaperFact[] {
  return facts.flatMap(([label, value]) => (value ? { label: label[language], value } : []));
}
