import { foldText } from '../text';

/** Like `foldText`, and also ignores spaces, punctuation, the Arabic article and a doubled waw. */
export function toKeyword(text) {
  if (text === '') return text;
  return foldText(text)
    .replace(/(^| )ال|[\s_.:*"()-]/g, '')
    .replace(/وو/g, 'و');
}

/**
 * `entries` are `[value, words]` pairs. Returns a function from any spelling of one of the words
 * to its value, and from other text to null.
 */
export function createKeywordLookup(entries) {
  const values = new Map(
    entries.flatMap(([value, words]) => words.map((word) => [toKeyword(word), value])),
  );
  return (text) => values.get(toKeyword(text)) ?? null;
}
