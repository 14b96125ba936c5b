import { screen } from '@testing-library/react-native';

import { createBirthdayCsv } from '../support/csv';
import { pressControl, renderApp } from '../support/renderApp';

const ONE_BAD_ROW = 'Name,Birthday\nSam,1990-04-15\nAram,spring 88\nLana,--02-11';
const AMBIGUOUS_DATE = 'Name,Birthday\nSam,03/04/1990';

async function openFile(text, config) {
  const runtime = await renderApp({
    url: '/import/file',
    pickedFile: { name: 'family.csv', text },
    ...config,
  });
  await pressControl('Choose a file');
  return runtime;
}

const countEvents = (stores) => stores.events.getState().records.size;

/** Lets one write succeed, and replaces the next with `writeItems`. */
function replaceSecondWrite(storage, writeItems) {
  const { setItems } = storage;
  jest
    .spyOn(storage, 'setItems')
    .mockImplementationOnce(setItems)
    .mockImplementationOnce(writeItems);
}

test('a file with two good rows and one bad one adds two events and reports one row', async () => {
  const { stores } = await openFile(ONE_BAD_ROW);

  await pressControl('Import 2 events');

  expect(countEvents(stores)).toBe(2);
  expect(screen.getByText(/1 row skipped/)).toBeOnTheScreen();
});

test('a bad row is listed with its number, its value and the cause', async () => {
  await openFile(ONE_BAD_ROW);

  expect(screen.getByText('Row 3: Aram')).toBeOnTheScreen();
  expect(screen.getByText('spring 88')).toBeOnTheScreen();
  expect(screen.getByText(/^Not a valid date/)).toBeOnTheScreen();
});

test('Show all lists the skipped rows after the first two', async () => {
  await openFile(`${ONE_BAD_ROW}\nOmar,soon\nNora,later`);
  expect(screen.queryByText('Row 6: Nora')).toBeNull();

  await pressControl('Show all');

  expect(screen.getByText('Row 6: Nora')).toBeOnTheScreen();
});

test('an event that is already present shows as "Added"', async () => {
  await openFile(ONE_BAD_ROW, { events: [{ title: 'Sam', date: '1990-04-15' }] });

  expect(screen.getByRole('checkbox', { name: /^Sam, .*, Added$/ })).toBeDisabled();
});

test('the answer about the date order settles an ambiguous date', async () => {
  await openFile(AMBIGUOUS_DATE);

  await pressControl('Month first: 4 March');

  expect(screen.getByRole('checkbox', { name: /^Sam, 4 March 1990/ })).toBeChecked();
});

test('the answer about the date order can be changed', async () => {
  await openFile(AMBIGUOUS_DATE);
  await pressControl('Month first: 4 March');

  await pressControl('Date order, Month first');
  await pressControl('Day first: 3 April');

  expect(screen.getByRole('checkbox', { name: /^Sam, 3 April 1990/ })).toBeChecked();
});

test('the answer about the date order does not carry over to the next file', async () => {
  await openFile(AMBIGUOUS_DATE);
  await pressControl('Month first: 4 March');

  await pressControl('family.csv, Choose another file');

  expect(screen.getByText('Which date is this?')).toBeOnTheScreen();
});

test('cancelling the picker keeps the introduction', async () => {
  await openFile('', { pickedFile: null });

  expect(screen.getByText('Bring in a spreadsheet')).toBeOnTheScreen();
});

test.each([
  ['is cut off', { text: 'Name,Date,Note\nSam,1990-04-15,"Lik' }, /row 2 isn’t closed/],
  ['is not UTF-8', { bytes: [0xff, 0xfe, 0x4e, 0x00] }, /UTF-8/],
])('a file that %s is refused with the cause', async (_, content, expectedMessage) => {
  const { stores } = await openFile('', { pickedFile: { name: 'family.csv', ...content } });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(countEvents(stores)).toBe(0);
});

test('a 5,000-row import shows its progress', async () => {
  const { services } = await openFile(createBirthdayCsv(5000));
  replaceSecondWrite(services.storage, () => new Promise(() => {}));

  await pressControl('Import 5000 events');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 200, max: 5000 });
});

test('a 5,000-row import causes one reschedule', async () => {
  const { services, stores } = await openFile(createBirthdayCsv(5000));
  services.notifier.scheduleCount = 0;

  await pressControl('Import 5000 events');

  expect(countEvents(stores)).toBe(5000);
  expect(services.notifier.scheduleCount).toBe(1);
});

test('the screen cannot be left during an import', async () => {
  const { services } = await openFile(createBirthdayCsv(250));
  replaceSecondWrite(services.storage, () => new Promise(() => {}));
  await pressControl('Import 250 events');

  await pressControl('Back');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(services.toast.messages).toEqual(['Still importing. One moment.']);
});

test('after a failed write, a retry adds only the remaining rows', async () => {
  const { services, stores } = await openFile(createBirthdayCsv(250));
  replaceSecondWrite(services.storage, () => Promise.reject(new Error('Disk full')));
  await pressControl('Import 250 events');
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t finish the import/);

  await pressControl('Import 50 events');

  expect(countEvents(stores)).toBe(250);
});
