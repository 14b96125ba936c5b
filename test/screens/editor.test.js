import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  adjustWheel,
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  toggleSwitch,
} from '../support/renderApp';
import { renderFilledEditor } from '../support/renderFilledEditor';
import { parseLocalTime } from '../support/time';

function listEvents(stores) {
  return [...stores.events.getState().records.values()].map((record) => record.event);
}

describe('saving', () => {
  test('schedules the default reminder for 09:00', async () => {
    const { services } = await renderFilledEditor();

    await pressControl('Save');

    expect(services.notifier.scheduledItems[0].fireAt).toBe(parseLocalTime('2027-01-10 09:00'));
  });

  test('with a double tap stores one event', async () => {
    const { stores } = await renderFilledEditor();

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressControl('Save');

    expect(listEvents(stores)).toHaveLength(1);
  });

  test('the first reminder asks for notification permission', async () => {
    const { services } = await renderFilledEditor({
      permissions: { notifications: 'undetermined' },
    });

    await pressControl('Save');

    expect(services.notifier.promptCount).toBe(1);
  });

  test('without a reminder does not ask for permission', async () => {
    const { services } = await renderFilledEditor({
      permissions: { notifications: 'undetermined' },
    });
    await pressControl('On the day', 'checkbox');

    await pressControl('Save');

    expect(services.notifier.promptCount).toBe(0);
  });

  test('an empty form says what to enter', async () => {
    await renderApp({ url: '/event/new' });

    await pressControl('Save');

    expect(screen.getByText('Enter a title of up to 80 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a date.')).toBeOnTheScreen();
  });

  test('that fails keeps the input beside an error', async () => {
    const { services } = await renderFilledEditor();
    services.storage.isFailing = true;

    await pressControl('Save');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Sam')).toBeOnTheScreen();
  });

  test('an edit keeps a date that sync delivered meanwhile', async () => {
    const { stores } = await renderApp({ url: '/event/sam/edit', events: [{ id: 'sam' }] });
    const moveDate = (record) => ({ ...record, event: { ...record.event, date: '2027-05-01' } });
    await act(() => stores.events.getState().updateRecord('sam', moveDate));
    enterText('Title', 'Samira');

    await pressControl('Save');

    expect(listEvents(stores)).toMatchObject([{ title: 'Samira', date: '2027-05-01' }]);
  });

  test('confirms the new event with its countdown', async () => {
    const { services } = await renderFilledEditor();

    await pressControl('Save');

    expect(services.toast.messages).toEqual(['Saved “Sam”: Tomorrow']);
  });

  test('gives haptic feedback', async () => {
    const { services } = await renderFilledEditor();

    await pressControl('Save');

    expect(services.haptics.effects).toEqual(['impact']);
  });

  test('an edit shows the change in Event Detail', async () => {
    await renderApp({ url: '/event/sam', events: [{ id: 'sam' }] });
    await pressControl('Edit');
    enterText('Title', 'Samira');

    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Samira' })).toBeOnTheScreen();
  });
});

describe('fields', () => {
  test('Return in the title opens the date wheels while there is no date', async () => {
    await renderApp({ url: '/event/new' });

    fireEvent(screen.getByLabelText('Title'), 'submitEditing');
    await advanceTime();

    expect(screen.getByRole('adjustable', { name: 'Day' })).toBeOnTheScreen();
  });

  test('a past one-time date says that it gives no reminder', async () => {
    await renderFilledEditor({ date: '2019-09-20' });

    await pressControl('Wedding', 'radio');

    expect(screen.getByText(/^This date has passed/)).toBeOnTheScreen();
  });

  test('a day that the month lacks cannot be confirmed', async () => {
    await renderFilledEditor({ date: '2027-01-31' });
    await pressControl(/^Date/);

    adjustWheel('Month', 1);

    expect(screen.getByText('February 2027 has only 28 days.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('turning the month wheel past a short month keeps the day', async () => {
    await renderFilledEditor({ date: '2027-01-31' });
    await pressControl(/^Date/);

    adjustWheel('Month', 2);

    expect(screen.getByText('Wednesday, 31 March 2027')).toBeOnTheScreen();
  });

  test('the 12-hour wheels store a 24-hour time', async () => {
    const { stores } = await renderFilledEditor({ localeInfo: { uses24HourClock: false } });
    await toggleSwitch('Set a time');
    await pressControl('Time, 9:00 AM');

    adjustWheel('AM or PM', 1);
    adjustWheel('Hour', -9);
    await pressControl('Done');
    await pressControl('Save');

    expect(listEvents(stores)).toMatchObject([{ time: '12:00' }]);
  });

  test('a birth year shows the age that it gives', async () => {
    await renderFilledEditor();

    enterText('Birth year', '٢٠٠٠');

    expect(screen.getByText('Turns 27')).toBeOnTheScreen();
  });

  test('a custom repeat stores its interval', async () => {
    const { stores } = await renderFilledEditor();

    await pressControl('Custom', 'radio');
    enterText('Repeat every', '3');
    await pressControl('Months', 'radio');
    await pressControl('Save');

    expect(listEvents(stores)).toMatchObject([
      { repeat: 'custom', intervalN: 3, intervalUnit: 'month' },
    ]);
  });

  test('custom days become a selected chip', async () => {
    await renderFilledEditor();
    await pressControl('Custom days');
    enterText('Days before', '30');

    await pressControl('Add reminder');

    expect(screen.getByRole('checkbox', { name: '30 days before' })).toBeChecked();
  });

  test('five reminders disable the other choices', async () => {
    const reminders = [2, 3, 4, 5, 6].map((days) => ({ kind: 'customDays', days }));

    await renderApp({ url: '/event/sam/edit', events: [{ id: 'sam', reminders }] });

    expect(screen.getByRole('checkbox', { name: 'On the day' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Custom days' })).toBeDisabled();
  });
});
