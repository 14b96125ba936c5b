import { createStore } from 'zustand/vanilla';

import { createTranslator } from '../i18n/translator';
import { subscribeToFields } from './subscribeToFields';

/** The state is the translator for the language setting and the device's regional settings. */
export function createTranslatorStore({ settings, device }) {
  function createCurrentTranslator() {
    const { language } = settings.getState();
    const { systemLanguage, regionCode, uses24HourClock } = device.getState();
    return createTranslator({
      language: language === 'system' ? systemLanguage : language,
      regionCode,
      uses24HourClock,
    });
  }

  const store = createStore(createCurrentTranslator);
  const updateTranslator = () => store.setState(createCurrentTranslator());
  subscribeToFields(settings, ['language'], updateTranslator);
  subscribeToFields(device, ['systemLanguage', 'regionCode', 'uses24HourClock'], updateTranslator);
  return store;
}
