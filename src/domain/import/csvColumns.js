import { toKeyword } from './keywords';

const FULL_NAME_HEADERS = [
  'name',
  'full name',
  'الاسم',
  'الاسم الكامل',
  'الاسم الثلاثي',
  'ناو',
  'ناوی تەواو',
  'ناوی سیانی',
];
const OCCASION_HEADERS = ['event', 'occasion', 'المناسبة', 'الحدث', 'بۆنە'];

/** Each field takes the column with the earliest of its headers. */
const HEADERS_BY_FIELD = {
  name: ['first name', 'given name', 'الاسم الأول', 'ناوی یەکەم', ...FULL_NAME_HEADERS, 'person'],
  middleName: ['middle name', 'additional name', 'الاسم الأوسط', 'ناوی ناوەڕاست'],
  lastName: [
    'last name',
    'family name',
    'surname',
    'اسم العائلة',
    'الاسم الأخير',
    'ناوی خێزان',
    'پاشناو',
  ],
  alternativeName: [...FULL_NAME_HEADERS, 'nickname'],
  organization: ['organization name', 'organization 1 - name'],
  title: [
    'title',
    'event name',
    'subject',
    'اسم المناسبة',
    'ناوی بۆنە',
    ...OCCASION_HEADERS,
    'العنوان',
    'ناونیشان',
  ],
  date: ['date', 'event date', 'start date', 'التاريخ', 'تاريخ المناسبة', 'ڕێکەوت', 'بەروار'],
  birthday: [
    'birthday',
    'birth date',
    'date of birth',
    'dob',
    'born',
    'تاريخ الميلاد',
    'تاريخ الولادة',
    'عيد الميلاد',
    'الميلاد',
    'ڕۆژی لەدایکبوون',
    'ڕێکەوتی لەدایکبوون',
    'بەرواری لەدایکبوون',
    'لەدایکبوون',
  ],
  anniversary: ['anniversary', 'الذكرى السنوية', 'ساڵیاد'],
  year: [
    'birth year',
    'year of birth',
    'start year',
    'year',
    'سنة الميلاد',
    'السنة',
    'ساڵی لەدایکبوون',
    'ساڵ',
  ],
  category: ['category', 'type', 'event type', 'الفئة', 'النوع', 'التصنيف', 'جۆر'],
  repeat: ['repeat', 'repeats', 'recurrence', 'التكرار', 'دووبارەبوونەوە', 'دووبارە'],
  time: ['time', 'start time', 'الوقت', 'الساعة', 'کات', 'کاتژمێر'],
  note: [
    'note',
    'notes',
    'comment',
    'comments',
    'description',
    'ملاحظة',
    'ملاحظات',
    'تێبینی',
    'تێبینییەکان',
  ],
  yearMatter: ['yearMatter'],
};

const KEYWORDS_BY_FIELD = Object.entries(HEADERS_BY_FIELD).map(([field, headers]) => [
  field,
  headers.map(toKeyword),
]);

/** A remark after the column's name, as in "Date (dd/mm/yyyy)". */
const FORMAT_HINT = /\([dmyh\s./:-]+\)$/i;

export const DATE_FIELDS = ['date', 'birthday', 'anniversary'];

/**
 * Returns the column index of every field, or -1 for a field without a column. Returns null unless
 * `cells` name both a title column and a date column.
 */
export function findColumns(cells) {
  const cellKeywords = cells.map((cell) => toKeyword(cell.replace(FORMAT_HINT, '')));
  const columns = Object.fromEntries(
    KEYWORDS_BY_FIELD.map(([field, keywords]) => [
      field,
      cellKeywords.indexOf(keywords.find((keyword) => cellKeywords.includes(keyword))),
    ]),
  );
  const hasColumn = (field) => columns[field] !== -1;
  return ['name', 'title'].some(hasColumn) && DATE_FIELDS.some(hasColumn) ? columns : null;
}

/** An export of contacts has split names or an organization, and no general date column. */
export function hasAddressBookColumns({ date, lastName, organization }) {
  return date === -1 && (lastName !== -1 || organization !== -1);
}

/** Returns the text of every field in the row `cells`, which is empty if the row lacks the field. */
export function readFields(cells, columns) {
  const fields = {};
  for (const field in columns) fields[field] = cells[columns[field]] ?? '';
  return fields;
}
