import { foldText, getTextDirection } from '../../src/domain/text';

test.each([
  ['ZOË', 'zoe'],
  ['مُحَمَّد', 'محمد'],
  ['أحمد إيمان آمنة', 'احمد ايمان امنة'],
  ['ليلى', 'لیلی'],
  ['كريم', 'کریم'],
  ['دایە', 'دايه'],
  ['ڕۆژێن', 'روژين'],
  ['Sam’s', "sam's"],
])('search treats %s and %s alike', (first, second) => {
  expect(foldText(first)).toBe(foldText(second));
});

test.each([
  ['Sam و ليلى', 'ltr'],
  ['٢٠ ليلى & Sam', 'rtl'],
  ['“\u2068ليلى\u2069” will be deleted', 'ltr'],
  ['2027 🎂', null],
])('the direction of %s is %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});
