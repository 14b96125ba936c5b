const ARABIC_SCRIPT = /[\u0600-\u06FF\u0750-\u077F\u08A0-\u08FF\uFB50-\uFDFF\uFE70-\uFEFC]/;
const RIGHT_TO_LEFT_SCRIPT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LETTER = /\p{L}/u;
const ISOLATED_TEXT = /\u2068[^\u2069]*\u2069/g;
const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';

/** Maps each letter to the one that an Arabic keyboard has in its place. */
const BASE_LETTERS = {
  ی: 'ي',
  ى: 'ي',
  ێ: 'ي',
  ک: 'ك',
  ە: 'ه',
  ھ: 'ه',
  ة: 'ه',
  ۆ: 'و',
  ڕ: 'ر',
  ڵ: 'ل',
};
const LETTER_VARIANT = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

export function hasArabicScript(text) {
  return ARABIC_SCRIPT.test(text);
}

/** Returns `ltr` or `rtl` for the first letter outside any isolate, or null if there is none. */
export function getTextDirection(text) {
  const match = LETTER.exec(text.replace(ISOLATED_TEXT, ''));
  if (match === null) return null;
  return RIGHT_TO_LEFT_SCRIPT.test(match[0]) ? 'rtl' : 'ltr';
}

export function toArabicIndicDigits(text) {
  return text.replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS[digit]);
}

export function toLatinDigits(text) {
  return text
    .replace(/[٠-٩]/g, (digit) => ARABIC_INDIC_DIGITS.indexOf(digit))
    .replace(/[۰-۹]/g, (digit) => PERSIAN_DIGITS.indexOf(digit));
}

/** Parses Latin, Arabic-Indic or Persian digits. Blank `text` gives null, and other text NaN. */
export function parseInteger(text) {
  const digits = toLatinDigits(text.trim());
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Lengths count code points, so an emoji outside the Basic Multilingual Plane counts once. */
export function isWithinLength(text, maxLength) {
  return text.length <= maxLength || [...text].length <= maxLength;
}

/** Removes the differences that search ignores: case, accents, vowel marks, letter variants. */
export function foldText(text) {
  return toLatinDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F\u064B-\u065F\u0670]|[\u0640\u200C\u200E\u200F]/g, '')
    .replace(LETTER_VARIANT, (letter) => BASE_LETTERS[letter])
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a predicate on results of `foldText`: whether the text has every word of `query`. */
export function createQueryMatcher(query) {
  const words = foldText(query).split(' ');
  return (foldedText) => words.every((word) => foldedText.includes(word));
}
