/** The words of the category, repeat, time and boolean columns. */
import { MAX_INTERVAL } from '../limits';
import { foldText } from '../text';
import { createKeywordLookup, toKeyword } from './keywords';

const CATEGORY_WORDS = {
  birthday: ['birthday', 'birthdays', 'عيد ميلاد', 'ڕۆژی لەدایکبوون', 'لەدایکبوون'],
  anniversary: [
    'anniversary',
    'wedding anniversary',
    'ذكرى سنوية',
    'ذكرى زواج',
    'عيد زواج',
    'ساڵیاد',
  ],
  wedding: ['wedding', 'زفاف', 'زواج', 'هاوسەرگیری', 'زەماوەند'],
  work: ['work', 'عمل', 'کار'],
  holiday: ['holiday', 'عطلة', 'إجازة', 'پشوو'],
  other: ['other', 'أخرى', 'هی تر'],
};

const TITLE_KEYWORDS = ['birthday', 'anniversary'].flatMap((category) =>
  CATEGORY_WORDS[category].map((word) => ({ category, keyword: toKeyword(word) })),
);

/** A birthday party happens once, and not always on the birthday. */
const PARTY_KEYWORDS = ['party', 'dinner', 'حفل', 'ئاهەنگ'].map(toKeyword);

/** "Every 3 weeks" in each language, after `foldText`. */
const INTERVAL_PATTERN = /^(?:every|كل|ههر) (\d+) (\S+)(?: جاريك)?$/;

function createCustomRepeat(intervalN, intervalUnit) {
  return { repeat: 'custom', intervalN, intervalUnit };
}

const findNamedRepeat = createKeywordLookup([
  [
    { repeat: 'once' },
    [
      'once',
      'one-time',
      'never',
      'none',
      'no',
      'false',
      'does not repeat',
      'مرة واحدة',
      'لا',
      'یەک جار',
      'نەخێر',
    ],
  ],
  [
    { repeat: 'yearly' },
    ['yearly', 'annual', 'annually', 'every year', 'سنويًا', 'سنوي', 'كل سنة', 'كل عام', 'ساڵانە'],
  ],
  [{ repeat: 'monthly' }, ['monthly', 'every month', 'شهريًا', 'شهري', 'كل شهر', 'مانگانە']],
  [createCustomRepeat(1, 'day'), ['daily', 'every day', 'يوميًا', 'يومي', 'كل يوم', 'ڕۆژانە']],
  [
    createCustomRepeat(1, 'week'),
    ['weekly', 'every week', 'أسبوعيًا', 'أسبوعي', 'كل أسبوع', 'هەفتانە'],
  ],
  [createCustomRepeat(2, 'day'), ['كل يومين']],
  [createCustomRepeat(2, 'week'), ['fortnightly', 'كل أسبوعين']],
  [createCustomRepeat(2, 'month'), ['كل شهرين']],
  [createCustomRepeat(3, 'month'), ['quarterly']],
]);

/** Returns the repeat for one of the unit that the text names, or null. */
const findUnitRepeat = createKeywordLookup([
  [createCustomRepeat(1, 'day'), ['day', 'days', 'يوم', 'يومًا', 'أيام', 'ڕۆژ']],
  [createCustomRepeat(1, 'week'), ['week', 'weeks', 'أسبوع', 'أسبوعًا', 'أسابيع', 'هەفتە']],
  [createCustomRepeat(1, 'month'), ['month', 'months', 'شهر', 'شهرًا', 'أشهر', 'مانگ']],
  [createCustomRepeat(12, 'month'), ['year', 'years', 'سنة', 'سنوات', 'ساڵ']],
]);

const ALL_DAY_KEYWORDS = ['', 'all day', 'طوال اليوم', 'هەموو ڕۆژەکە'].map(toKeyword);

/** Returns true or false for text such as "yes" or "0", and null for other text. */
export const parseBooleanText = createKeywordLookup([
  [true, ['true', 'yes', '1', 'نعم', 'بەڵێ']],
  [false, ['false', 'no', '0', 'لا', 'نەخێر']],
]);

export const findCategory = createKeywordLookup(Object.entries(CATEGORY_WORDS));

/** Returns `birthday` or `anniversary` for a title such as "Sam's birthday", and otherwise null. */
export function findCategoryInTitle(title) {
  const titleKeyword = toKeyword(title);
  if (PARTY_KEYWORDS.some((keyword) => titleKeyword.includes(keyword))) return null;
  return TITLE_KEYWORDS.find(({ keyword }) => titleKeyword.includes(keyword))?.category ?? null;
}

/** Returns an event's `repeat`, with the interval of a custom one, or null for unknown `text`. */
export function parseRepeatText(text) {
  const match = INTERVAL_PATTERN.exec(foldText(text));
  if (match === null) return findNamedRepeat(text);

  const unitRepeat = findUnitRepeat(match[2]);
  if (unitRepeat === null) return null;
  const intervalN = Number(match[1]) * unitRepeat.intervalN;
  return intervalN >= 1 && intervalN <= MAX_INTERVAL ? { ...unitRepeat, intervalN } : null;
}

export function isAllDayText(text) {
  return ALL_DAY_KEYWORDS.includes(toKeyword(text));
}
