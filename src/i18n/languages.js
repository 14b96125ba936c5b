/** A bare `ku` tag is Latin-script Kurmanji, which the app does not have. */
const LANGUAGE_TAG_PATTERNS = {
  en: /^en\b/i,
  ar: /^ar\b/i,
  ckb: /^(ckb|ku-Arab)\b/i,
};

/** Returns the first of the device's `languageTags` that the app has, or `en`. */
export function findSupportedLanguage(languageTags) {
  for (const tag of languageTags) {
    for (const [language, pattern] of Object.entries(LANGUAGE_TAG_PATTERNS)) {
      if (pattern.test(tag)) return language;
    }
  }
  return 'en';
}

export function getLanguageDirection(language) {
  return language === 'en' ? 'ltr' : 'rtl';
}
