/** Lower case without accents or apostrophes, so that "otaki" finds Ōtaki and "osullivan" finds O’Sullivan. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'‘’ʻʼ`]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export const searchWords = (query: string): string[] => fold(query).split(' ').filter(Boolean);

/** A test for folded text that holds every word of the query, in any order. */
export function matcher(query: string): (folded: string) => boolean {
  const words = searchWords(query);
  return (folded) => words.every((word) => folded.includes(word));
}

export function initials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join('')).toUpperCase();
}

export const sentenceCase = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const compareNames: (a: string, b: string) => number = new Intl.Collator('en-AU', { numeric: true })
  .compare;

/** Joins the parts that are present with middle dots, as in "Braden 12 · 4 Jan". */
export const joinDetails = (...parts: (string | number | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
