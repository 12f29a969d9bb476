// With the `u` flag, the surrogate range matches only lone surrogates.
// eslint-disable-next-line no-control-regex -- PostgreSQL text cannot store NUL.
const UNSTORABLE_CHARACTERS = /[\u0000\ud800-\udfff]/gu;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Removes NUL and lone surrogates, which the API rejects and which pasted text can contain. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}
