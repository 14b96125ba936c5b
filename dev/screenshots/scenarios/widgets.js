import { LONG_TITLE, scrollToText } from '../actions';

const CHOOSER_URL = '/settings/widget';
const LONG_PIN_CONFIG = {
  events: [
    { id: 'sam', title: "Sam's birthday", date: '2027-01-10' },
    { id: 'long', title: LONG_TITLE, date: '2027-02-01' },
  ],
  settings: { widgetEventId: 'long' },
};

export const SCENARIOS = {
  'widget-chooser': { url: CHOOSER_URL, config: { settings: { widgetEventId: 'lana' } } },
  'widget-chooser-empty': { url: CHOOSER_URL, config: { events: [] } },
  'widget-chooser-no-match': {
    url: CHOOSER_URL,
    prepareScreen: (page, getText) => page.getByLabel(getText('all.search')).fill('Zagros'),
  },
  'widget-pin': {
    url: '/event/long',
    config: LONG_PIN_CONFIG,
    prepareScreen: (page, getText) => scrollToText(page, getText('widget.pin')),
  },
  'widget-pin-replace': {
    url: '/event/sam',
    config: LONG_PIN_CONFIG,
    prepareScreen: (page, getText) => scrollToText(page, getText('widget.pin')),
  },
  'widget-settings-row': {
    url: '/settings',
    config: LONG_PIN_CONFIG,
    prepareScreen: (page, getText) => scrollToText(page, getText('widget.event')),
  },
};
