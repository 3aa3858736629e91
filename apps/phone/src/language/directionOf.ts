/** What a person wrote reads in the direction of its own first letter, whatever the app's language. */
export function directionOf(text: string): 'ltr' | 'rtl' {
  return /^[^a-z]*[\u0621-\u064a]/i.test(text) ? 'rtl' : 'ltr';
}
