import { flushTasks, startRuntime } from '../support/startRuntime';

const ARABIC_DEVICE = { localeInfo: { languageTags: ['ar-IQ'] }, layoutDirection: 'rtl' };

async function changeLanguage({ stores }, language) {
  await stores.settings.getState().updateSettings({ language });
  await flushTasks();
}

/** Starts a new runtime on the storage and the layout direction that `runtime` leaves. */
function restartRuntime({ services, stopServices }, config) {
  stopServices();
  const layoutDirection = services.locale.getLayoutDirection();
  return startRuntime({ storage: services.storage, layoutDirection, ...config });
}

describe('changing the language', () => {
  test('changes the text before any reload', async () => {
    const { services, stores } = await startRuntime();

    await stores.settings.getState().updateSettings({ language: 'ar' });

    expect(stores.translator.getState().getText('countdown.tomorrow')).toBe('غدًا');
    expect(services.system.reloadCount).toBe(0);
  });

  test.each([
    ['en', 'ar', 'rtl'],
    ['en', 'ckb', 'rtl'],
    ['ar', 'en', 'ltr'],
    ['ckb', 'system', 'ltr'],
  ])('from %s to %s reloads once, into %s', async (language, newLanguage, expectedDirection) => {
    const runtime = await startRuntime({ settings: { language } });

    await changeLanguage(runtime, newLanguage);

    expect(runtime.services.system.reloadCount).toBe(1);
    expect(runtime.services.locale.getLayoutDirection()).toBe(expectedDirection);
  });

  test.each([
    ['ar', 'ckb'],
    ['system', 'en'],
  ])('from %s to %s does not reload', async (language, newLanguage) => {
    const runtime = await startRuntime({ settings: { language } });

    await changeLanguage(runtime, newLanguage);

    expect(runtime.services.system.reloadCount).toBe(0);
  });

  test('does not reload while the setting is being stored', async () => {
    const { services, stores } = await startRuntime();
    jest.spyOn(services.storage, 'setItems').mockReturnValueOnce(new Promise(() => {}));

    stores.settings.getState().updateSettings({ language: 'ar' });
    await flushTasks();

    expect(services.system.reloadCount).toBe(0);
  });

  test('has no effect if the setting cannot be stored', async () => {
    const runtime = await startRuntime();
    jest.spyOn(runtime.services.storage, 'setItems').mockRejectedValueOnce(new Error('Disk full'));

    await expect(changeLanguage(runtime, 'ar')).rejects.toThrow('Disk full');
    await flushTasks();

    expect(runtime.stores.translator.getState().language).toBe('en');
    expect(runtime.services.system.reloadCount).toBe(0);
  });

  test('reloads only after unsaved input releases its lock', async () => {
    const runtime = await startRuntime();
    const releaseLock = runtime.reload.acquireLock();
    await changeLanguage(runtime, 'ar');
    const lockedReloadCount = runtime.services.system.reloadCount;

    releaseLock();
    await flushTasks();

    expect([lockedReloadCount, runtime.services.system.reloadCount]).toEqual([0, 1]);
  });
});

describe('after the reload for Arabic', () => {
  async function reloadIntoArabic(config) {
    const runtime = await startRuntime();
    await changeLanguage(runtime, 'ar');
    return restartRuntime(runtime, config);
  }

  test('the app starts in Arabic', async () => {
    const { stores } = await reloadIntoArabic();

    expect(stores.translator.getState().language).toBe('ar');
  });

  test.each(['rtl', 'ltr'])('no reload follows if the layout is %s', async (layoutDirection) => {
    const { services } = await reloadIntoArabic({ layoutDirection });

    expect(services.system.reloadCount).toBe(0);
  });

  test('a second change to Arabic reloads again', async () => {
    const arabicRuntime = await reloadIntoArabic();
    await changeLanguage(arabicRuntime, 'en');
    const englishRuntime = await restartRuntime(arabicRuntime);

    await changeLanguage(englishRuntime, 'ar');

    expect(englishRuntime.services.system.reloadCount).toBe(1);
  });
});

describe('the System language', () => {
  test.each([
    [['ar-IQ'], 'ar', 'rtl'],
    [['ckb-IQ'], 'ckb', 'rtl'],
    [['ku-Arab-IQ'], 'ckb', 'rtl'],
    [['de-DE', 'ar'], 'ar', 'rtl'],
    [['ku-TR'], 'en', 'ltr'],
  ])('on a first launch with %j is %s, %s', async (languageTags, language, direction) => {
    const { services, stores } = await startRuntime({ localeInfo: { languageTags } });

    expect(stores.translator.getState().language).toBe(language);
    expect(services.locale.getLayoutDirection()).toBe(direction);
  });

  test('needs no reload on an Arabic device that starts right-to-left', async () => {
    const { services } = await startRuntime(ARABIC_DEVICE);

    expect(services.system.reloadCount).toBe(0);
  });

  test('is left-to-right on a Persian device, which falls back to English', async () => {
    const localeInfo = { languageTags: ['fa-IR'] };

    const { services } = await startRuntime({ localeInfo, layoutDirection: 'rtl' });

    expect(services.locale.getLayoutDirection()).toBe('ltr');
  });

  test('follows a device language that changed in the background', async () => {
    const localeInfo = { languageTags: ['en-GB'] };
    const { services, stores } = await startRuntime({ localeInfo });

    localeInfo.languageTags = ['ckb-IQ'];
    services.system.emitForeground();
    await flushTasks();

    expect(stores.translator.getState().language).toBe('ckb');
    expect(services.locale.getLayoutDirection()).toBe('rtl');
  });
});

test('English on an Arabic device is left-to-right', async () => {
  const runtime = await startRuntime(ARABIC_DEVICE);

  await changeLanguage(runtime, 'en');

  expect(runtime.services.locale.getLayoutDirection()).toBe('ltr');
});
