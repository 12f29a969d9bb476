const WORD_JOINER = '\u2060';

/** Forbids a line break between the syllables of a Korean word, which Unicode's rules allow. */
export function joinHangulSyllables(text: string): string {
  return text.replace(/[가-힣\d](?=[가-힣])/g, `$&${WORD_JOINER}`);
}
