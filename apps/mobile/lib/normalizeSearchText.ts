// Latin accents, Arabic vowel marks, hamza marks and tatweel, and apostrophes of transliteration.
const IGNORED_MARKS =
  /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|[\u0640\u02be\u02bf'’]/g;

/** Folds case, accents and character width, so that text matches however it was typed. */
export function normalizeSearchText(text: string): string {
  return text.normalize("NFKD").replace(IGNORED_MARKS, "").toLowerCase();
}

export function getSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

export function containsAllTerms(
  normalizedText: string,
  terms: readonly string[],
): boolean {
  return terms.every((term) => normalizedText.includes(term));
}
