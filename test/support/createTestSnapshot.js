import { createTranslator } from '../../src/i18n/translator';
import { createWidgetSnapshot } from '../../src/services/widgetSnapshot';
import { createEvent } from './factories';

/** Returns the widget snapshot, as of now, of the events that have the given `eventFields`. */
export function createTestSnapshot(eventFields, { pinnedEventId = null, language = 'en' } = {}) {
  return createWidgetSnapshot({
    events: eventFields.map(createEvent),
    pinnedEventId,
    translator: createTranslator({ language, regionCode: 'GB', uses24HourClock: true }),
    now: Date.now(),
  });
}
