/** Followed by an event id. The value is that event's record. */
export const EVENT_KEY_PREFIX = 'event/';

/** Followed by a setting's name. */
export const SETTING_KEY_PREFIX = 'setting/';

/** The change token and the other state that sync keeps between launches. */
export const SYNC_STATE_KEY = 'syncState';

/** The layout direction that the last reload was meant to apply. */
export const RELOAD_DIRECTION_KEY = 'reloadDirection';
