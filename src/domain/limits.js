export const MIN_YEAR = 1900;
export const MAX_YEAR = 2200;
export const MAX_ID_LENGTH = 64;
export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_INTERVAL = 999;
export const MAX_REMINDER_DAYS = 365;
export const MAX_REMINDER_COUNT = 5;
export const MAX_GIFT_IDEA_LENGTH = 200;
export const MAX_GIFT_IDEA_COUNT = 200;
export const MAX_EVENT_COUNT = 10_000;
export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;

/** iOS keeps 64 pending notifications per app and drops the rest. */
export const MAX_ALERT_COUNT = 60;
