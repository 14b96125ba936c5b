import { screen } from '@testing-library/react-native';

import { listLiveEvents } from '../../src/domain/events/records';
import { advanceTime, enterText, pressControl, renderApp, resumeAppAt } from '../support/renderApp';
import { parseLocalTime } from '../support/time';

const LANA = { id: 'lana', name: 'Lana', birthday: { year: null, month: 2, day: 11 } };
const SAM = { id: 'sam', name: 'Sam', birthday: { year: 1990, month: 4, day: 15 } };
const LANA_LABEL = 'Lana, 11 February';
const SAM_LABEL = 'Sam, 15 April 1990';

const renderImport = (config) =>
  renderApp({ url: '/import/contacts', contacts: [SAM, LANA], ...config });
const getCheckbox = (name) => screen.getByRole('checkbox', { name });
const listEvents = (stores) => listLiveEvents(stores.events.getState().records);

test('check 6: importing two contacts creates two yearly birthdays', async () => {
  const { stores } = await renderImport();

  await pressControl('Import 2 birthdays');

  expect(screen.getByText('2 birthdays imported')).toBeOnTheScreen();
  expect(listEvents(stores)).toMatchObject([
    { title: 'Lana', category: 'birthday', repeat: 'yearly', originYear: null },
    { title: 'Sam', category: 'birthday', repeat: 'yearly', originYear: 1990 },
  ]);
});

test('check 6: a second import shows both contacts as "Added"', async () => {
  await renderImport();
  await pressControl('Import 2 birthdays');
  await pressControl('Done');

  await pressControl('Import birthdays');
  await advanceTime();

  expect(getCheckbox(`${LANA_LABEL}, Added`)).toBeDisabled();
  expect(getCheckbox(`${SAM_LABEL}, Added`)).toBeDisabled();
  expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
});

test('check 7: a denied permission shows a message and an Open Settings button', async () => {
  const { services } = await renderImport({ permissions: { contacts: 'denied' } });

  await pressControl('Open Settings');

  expect(screen.getByText('Contacts access is off')).toBeOnTheScreen();
  expect(services.system.openSettingsCount).toBe(1);
});

test('the list appears on returning from Settings with the permission granted', async () => {
  const { services } = await renderImport({ permissions: { contacts: 'denied' } });
  services.contacts.permission = 'granted';

  await resumeAppAt(services, Date.now());

  expect(getCheckbox(SAM_LABEL)).toBeChecked();
});

test('the system prompt appears only after the explanation', async () => {
  const { services } = await renderImport({ permissions: { contacts: 'undetermined' } });
  expect(services.contacts.promptCount).toBe(0);

  await pressControl('Continue');

  expect(getCheckbox(SAM_LABEL)).toBeChecked();
});

test('limited access offers to share more contacts, and then lists them', async () => {
  await renderImport({
    contacts: [SAM, { ...LANA, isShared: false }],
    permissions: { contacts: 'limited' },
  });
  expect(screen.queryByText('Lana')).toBeNull();

  await pressControl('Choose more contacts');

  expect(getCheckbox(LANA_LABEL)).toBeChecked();
});

test('contacts without birthdays give "No birthdays found"', async () => {
  await renderImport({ contacts: [{ ...SAM, birthday: null }] });

  expect(screen.getByText('No birthdays found')).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  const { services } = await renderImport({ permissions: { contacts: 'undetermined' } });
  services.contacts.isFailing = true;
  await pressControl('Continue');
  services.contacts.isFailing = false;

  await pressControl('Retry');

  expect(getCheckbox(SAM_LABEL)).toBeChecked();
});

test('an unticked contact is not imported', async () => {
  const { stores } = await renderImport();

  await pressControl(LANA_LABEL, 'checkbox');
  await pressControl('Import 1 birthday');

  expect(listEvents(stores)).toMatchObject([{ title: 'Sam' }]);
});

test('Select all applies to the matches of the search', async () => {
  await renderImport();
  await pressControl('Deselect all');

  enterText('Search', 'sa');
  await pressControl('Select all');
  await pressControl('Clear search');

  expect(getCheckbox(SAM_LABEL)).toBeChecked();
  expect(getCheckbox(LANA_LABEL)).not.toBeChecked();
});

test('a second import leaves an edited birthday unchanged', async () => {
  const editedEvent = { title: 'Sammy', date: '1991-04-16', contactId: 'sam' };
  const { stores } = await renderImport({ events: [editedEvent] });

  await pressControl('Import 1 birthday');

  expect(listEvents(stores)).toMatchObject([editedEvent, { title: 'Lana' }]);
});

test('an import asks for the notification permission and schedules 09:00 on the day', async () => {
  const { services } = await renderImport({ permissions: { notifications: 'undetermined' } });

  await pressControl('Import 2 birthdays');

  expect(services.notifier.promptCount).toBe(1);
  expect(services.notifier.scheduledItems[0]).toMatchObject({
    title: 'Lana',
    body: 'Today',
    fireAt: parseLocalTime('2027-02-11 09:00'),
  });
});

test('importing 2,000 contacts causes one reschedule', async () => {
  const contacts = Array.from({ length: 2000 }, (_, index) => ({
    ...SAM,
    id: `contact-${index}`,
    name: `Person ${index}`,
  }));
  const { services } = await renderImport({ contacts });
  services.notifier.scheduleCount = 0;

  await pressControl('Import 2000 birthdays');

  expect(services.notifier.scheduleCount).toBe(1);
});
