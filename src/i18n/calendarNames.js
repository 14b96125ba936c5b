import standardArabic from 'dayjs/locale/ar';
import levantineArabic from 'dayjs/locale/ar-iq';
import english from 'dayjs/locale/en-gb';
import sorani from 'dayjs/locale/ku';

const LEVANTINE_REGIONS = ['IQ', 'SY', 'LB', 'JO', 'PS'];

function getArabicScriptNames({ months, weekdays, weekdaysMin }) {
  // dayjs's `ar-iq` has a leading space in November.
  const trimmedMonths = months.map((month) => month.trim());
  return {
    months: trimmedMonths,
    shortMonths: trimmedMonths,
    weekdays,
    shortWeekdays: weekdays,
    weekdayInitials: weekdaysMin,
  };
}

/** Returns month names from January and weekday names from Sunday. Only English abbreviates. */
export function getCalendarNames(language, regionCode) {
  if (language === 'ckb') return getArabicScriptNames(sorani);
  if (language === 'ar') {
    const isLevantine = LEVANTINE_REGIONS.includes(regionCode);
    return getArabicScriptNames(isLevantine ? levantineArabic : standardArabic);
  }
  return {
    months: english.months,
    shortMonths: english.monthsShort,
    weekdays: english.weekdays,
    shortWeekdays: english.weekdaysShort,
    weekdayInitials: english.weekdays.map((weekday) => weekday[0]),
  };
}
