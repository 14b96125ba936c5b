import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { getContactsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';

import { contacts } from '../../src/adapters/contacts';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn(), presentAccessPicker: jest.fn() },
  ContactField: {
    FULL_NAME: 'fullName',
    NICKNAME: 'nickname',
    COMPANY: 'company',
    BIRTHDAY: 'birthday',
    NON_GREGORIAN_BIRTHDAY: 'nonGregorianBirthday',
  },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-contacts/legacy', () => ({
  Fields: { Birthday: 'birthday' },
  getContactsAsync: jest.fn(),
}));

afterEach(() => {
  jest.restoreAllMocks();
});

describe.each([
  ['iOS', { status: 'granted', accessPrivileges: 'all' }, 'granted'],
  ['iOS', { status: 'granted', accessPrivileges: 'limited' }, 'limited'],
  ['iOS', { status: 'denied', accessPrivileges: 'none' }, 'denied'],
  ['iOS', { status: 'undetermined', accessPrivileges: 'none' }, 'undetermined'],
  ['Android', { status: 'granted', canAskAgain: true }, 'granted'],
  ['Android', { status: 'denied', canAskAgain: true }, 'denied'],
  ['Android', { status: 'denied', canAskAgain: false }, 'denied'],
  ['Android', { status: 'undetermined', canAskAgain: true }, 'undetermined'],
])('the %s permission reply %j', (_, reply, expected) => {
  test(`is read as ${expected}`, async () => {
    getPermissionsAsync.mockResolvedValueOnce(reply);

    expect(await contacts.getPermission()).toBe(expected);
  });

  test(`answers a request with ${expected}`, async () => {
    requestPermissionsAsync.mockResolvedValueOnce(reply);

    expect(await contacts.requestPermission()).toBe(expected);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  /** Like the Swift module, the mock returns only the requested fields. */
  async function readContact(fields) {
    const details = {
      fullName: 'Sam',
      nickname: null,
      company: null,
      birthday: null,
      nonGregorianBirthday: null,
      ...fields,
    };
    Contact.getAllDetails.mockImplementationOnce(async (names) => [
      { id: 'A1:ABPerson', ...Object.fromEntries(names.map((name) => [name, details[name]])) },
    ]);
    const [contact] = await contacts.listContacts();
    return contact;
  }

  test('a birthday keeps its month from 1 to 12', async () => {
    expect(await readContact({ birthday: { year: null, month: 2, day: 29 } })).toEqual({
      id: 'A1:ABPerson',
      name: 'Sam',
      birthday: { year: null, month: 2, day: 29 },
      hasNonGregorianBirthday: false,
    });
  });

  test('a birthday in another calendar is flagged and not read as a Gregorian one', async () => {
    const nonGregorianBirthday = { year: 1410, month: 9, day: 19, calendar: 'islamic' };

    expect(await readContact({ nonGregorianBirthday })).toMatchObject({
      birthday: null,
      hasNonGregorianBirthday: true,
    });
  });

  test.each([
    [{ nickname: 'Sammy', company: 'Acme' }, 'Sammy'],
    [{ company: 'Acme' }, 'Acme'],
    [{}, ''],
  ])('without a full name, %j gives the name "%s"', async (fields, name) => {
    expect(await readContact({ fullName: '', ...fields })).toMatchObject({ name });
  });

  test('a failed query rejects', async () => {
    Contact.getAllDetails.mockRejectedValueOnce(new Error('Access Denied'));

    await expect(contacts.listContacts()).rejects.toThrow('Access Denied');
  });

  test('a failure of the access picker rejects', async () => {
    Contact.presentAccessPicker.mockRejectedValueOnce(new Error('Already presented'));

    await expect(contacts.presentAccessPicker()).rejects.toThrow('Already presented');
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  /** Like the Kotlin module, the mock returns `rawDates` only if birthdays are requested. */
  async function readContact({ rawDates, ...fields }) {
    const details = { id: '12', lookupKey: '3176i5f', name: 'Sam', ...fields };
    getContactsAsync.mockImplementationOnce(async (query) => ({
      data: [query.fields.includes('birthday') ? { ...details, rawDates } : details],
    }));
    const [contact] = await contacts.listContacts();
    return contact;
  }

  test('29 February comes from the stored text, not from the parsed 1 March', async () => {
    const contact = await readContact({
      birthday: { month: 2, day: 1, format: 'gregorian' },
      rawDates: [{ type: 'birthday', value: '--02-29' }],
    });

    expect(contact).toEqual({
      id: '3176i5f',
      name: 'Sam',
      birthday: '--02-29',
      hasNonGregorianBirthday: false,
    });
  });

  test.each([
    [['--04-15', '1990-04-15'], '1990-04-15'],
    [['1990-04-15T11:59:00.000Z'], '1990-04-15'],
    [['spring 88'], 'spring 88'],
    [[null], null],
  ])('the stored birthdays %j give %j', async (values, birthday) => {
    const rawDates = values.map((value) => ({ type: 'birthday', value }));

    expect(await readContact({ rawDates })).toMatchObject({ birthday });
  });

  test('an anniversary is not a birthday', async () => {
    const rawDates = [{ type: 'anniversary', value: '2017-01-14' }];

    expect(await readContact({ rawDates })).toMatchObject({ birthday: null });
  });

  test('a contact without a name row has an empty name and its row id', async () => {
    expect(await readContact({ name: 'null null', lookupKey: null })).toMatchObject({
      id: '12',
      name: '',
    });
  });

  test('a failed query rejects', async () => {
    getContactsAsync.mockRejectedValueOnce(new Error('Missing READ_CONTACTS permission'));

    await expect(contacts.listContacts()).rejects.toThrow('READ_CONTACTS');
  });
});
