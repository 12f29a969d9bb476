import { escapeRegExp } from 'es-toolkit';

/**
 * Returns a PostgreSQL regular expression that matches `search` literally in any letter case.
 * ILIKE does not fold Cyrillic in a database whose locale is C.
 */
export function createSearchPattern(search: string): string {
  return Array.from(search, character => {
    const variants = [character.toLowerCase(), character.toUpperCase()];
    return `(?:${variants.map(escapeRegExp).join('|')})`;
  }).join('');
}
