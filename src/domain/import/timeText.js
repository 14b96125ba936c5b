import { joinTime } from '../dates/localTime';
import { foldText } from '../text';
import { createKeywordLookup } from './keywords';

/** A spreadsheet's fraction of a day: 0.25 is 06:00, not 00:25. */
const DAY_FRACTION = /^0\./;
const TIME_PATTERN = /^(\d\d?)(?:[:.]([0-5]\d)(?::[0-5]\d)?)?(\D*)$/;

const findPeriodStartHour = createKeywordLookup([
  [0, ['am', 'ص', 'صباحًا', 'پ.ن', 'بەیانی', 'ی بەیانی']],
  [12, ['pm', 'م', 'عصرًا', 'مساءً', 'د.ن', 'ئێوارە', 'ی ئێوارە']],
]);

/** Returns `HH:mm` for text such as "14:30", "14.30", "14:30:00" or "2 pm", and null for other text. */
export function parseTimeText(text) {
  const foldedText = foldText(text);
  const match = TIME_PATTERN.exec(foldedText);
  if (match === null || DAY_FRACTION.test(foldedText)) return null;

  const [, hourText, minuteText, periodText] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  if (periodText === '') {
    return minuteText !== undefined && hour <= 23 ? joinTime({ hour, minute }) : null;
  }

  const startHour = findPeriodStartHour(periodText);
  if (startHour === null || hour < 1 || hour > 12) return null;
  return joinTime({ hour: startHour + (hour % 12), minute });
}
