export const TIME_ZONES = [
  'UTC',
  'Asia/Baghdad',
  'Africa/Cairo',
  'America/New_York',
  'Pacific/Auckland',
];

/** Parses `YYYY-MM-DD HH:mm` in the current time zone. */
export function parseLocalTime(text) {
  return new Date(text.replace(' ', 'T')).getTime();
}
