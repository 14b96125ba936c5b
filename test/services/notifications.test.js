import { createEventInput } from '../../src/domain/events/records';
import { flushTasks, startRuntime } from '../support/startRuntime';
import { parseLocalTime } from '../support/time';

const EVENT = { id: 'sam', date: '2027-01-20', reminders: [{ kind: 'sameDay' }] };

async function startWithEvent(fields, config) {
  const runtime = await startRuntime({ events: [{ ...EVENT, ...fields }], ...config });
  return { ...runtime, ...runtime.services };
}

async function returnToForeground(system) {
  system.emitForeground();
  await flushTasks();
}

describe('the text of an alert', () => {
  test.each([
    [{}, 'Today'],
    [{ category: 'birthday', originYear: 2000 }, 'Turns 27 today'],
    [
      { category: 'anniversary', originYear: 2017, reminders: [{ kind: 'dayBefore' }] },
      '10th anniversary tomorrow',
    ],
    [{ time: '00:30', reminders: [{ kind: 'hourBefore' }] }, 'Tomorrow at 00:30'],
    [{ reminders: [{ kind: 'weekBefore' }] }, 'In 7 days, on Wednesday, 20 January'],
  ])('for %j is "%s"', async (fields, expectedBody) => {
    const { notifier } = await startWithEvent(fields);

    expect(notifier.scheduledItems[0].body).toBe(expectedBody);
  });

  test('keeps the characters of the title', async () => {
    const { notifier } = await startWithEvent({ title: '%{when} $& <b>' });

    expect(notifier.scheduledItems[0].title).toBe('%{when} $& <b>');
  });

  test('asks to open the app only in the last of a truncated plan', async () => {
    const { notifier } = await startWithEvent({ repeat: 'monthly' });

    expect(notifier.scheduledItems.slice(58).map((item) => item.body)).toEqual([
      'Today',
      'Today\nOpen Yadgar to keep your reminders coming.',
    ]);
  });
});

describe('alerts are rescheduled after', () => {
  test('an edit', async () => {
    const { notifier, stores } = await startWithEvent();

    await stores.events
      .getState()
      .editEvent('sam', createEventInput({ title: 'Sam', date: '2027-02-01' }));
    await flushTasks();

    expect(notifier.scheduledItems).toMatchObject([{ fireAt: parseLocalTime('2027-02-01 09:00') }]);
  });

  test('a deletion', async () => {
    const { notifier, stores } = await startWithEvent();

    await stores.events.getState().deleteEvent('sam');
    await flushTasks();

    expect(notifier.scheduledItems).toEqual([]);
  });

  test.each([
    [{ language: 'ckb' }, { body: 'ئەمڕۆ' }],
    [{ defaultReminderTime: '07:30' }, { fireAt: Date.parse('2027-01-20T07:30Z') }],
  ])('the settings change %j', async (changes, expectedItem) => {
    const { notifier, stores } = await startWithEvent();

    await stores.settings.getState().updateSettings(changes);
    await flushTasks();

    expect(notifier.scheduledItems).toMatchObject([expectedItem]);
  });

  test('permission is granted in the system settings', async () => {
    const { notifier, system } = await startWithEvent(
      {},
      { permissions: { notifications: 'denied' } },
    );

    notifier.permission = 'granted';
    await returnToForeground(system);

    expect(notifier.scheduledItems).toHaveLength(1);
  });

  test('an alert fires while the app is open', async () => {
    const { notifier } = await startWithEvent({ repeat: 'monthly' });

    jest.setSystemTime(parseLocalTime('2027-01-20 09:00'));
    await jest.advanceTimersByTimeAsync(60_000);

    expect(notifier.scheduledItems.at(-1).fireAt).toBe(parseLocalTime('2032-01-20 09:00'));
  });

  test('the minute tick finds another time zone', async () => {
    setTimeZone('Europe/Berlin');
    const { notifier } = await startWithEvent({ date: '1990-12-09', repeat: 'yearly' });

    setTimeZone('America/New_York');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(notifier.scheduledItems[0].fireAt).toBe(Date.parse('2027-12-09T09:00-05:00'));
  });
});

test("opening the app again never repeats today's alert", async () => {
  const { notifier, system } = await startWithEvent({ date: '2000-01-09', repeat: 'yearly' });

  for (let launchIndex = 0; launchIndex < 3; launchIndex += 1) await returnToForeground(system);

  expect(notifier.scheduledItems[0].fireAt).toBe(parseLocalTime('2028-01-09 09:00'));
});

test('a run does not start until the previous one has ended', async () => {
  const { notifier, system } = await startWithEvent();
  notifier.scheduleNotifications = jest.fn(() => new Promise(() => {}));

  await returnToForeground(system);
  await returnToForeground(system);

  expect(notifier.scheduleNotifications).toHaveBeenCalledTimes(1);
});

describe('with undetermined permission', () => {
  const config = { permissions: { notifications: 'undetermined' } };

  test('launching never shows the prompt', async () => {
    const { notifier } = await startWithEvent({}, config);

    expect(notifier.promptCount).toBe(0);
  });

  test.each([
    ['granted', 1],
    ['denied', 0],
  ])('the answer %s gives an alert count of %i', async (promptAnswer, expectedCount) => {
    const { notifier, notifications } = await startWithEvent({}, config);
    notifier.promptAnswer = promptAnswer;

    await notifications.requestPermission();
    await flushTasks();

    expect(notifier.scheduledItems).toHaveLength(expectedCount);
  });
});

test("the Android channel is named in the app's language", async () => {
  const { notifier } = await startWithEvent({}, { settings: { language: 'ar' } });

  expect(notifier.channelName).toBe('التذكيرات');
});
