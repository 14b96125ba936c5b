import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import * as LegacyContacts from 'expo-contacts/legacy';
import { Platform } from 'react-native';

const DATE_WITH_YEAR = /^\d{4}-\d\d-\d\d/;
/** The Kotlin module formats the null name parts of a nameless contact as this text. */
const ANDROID_MISSING_NAME = 'null null';

function toPermission({ status, accessPrivileges }) {
  return accessPrivileges === 'limited' ? 'limited' : status;
}

async function listIosContacts() {
  const details = await Contact.getAllDetails([
    ContactField.FULL_NAME,
    ContactField.NICKNAME,
    ContactField.COMPANY,
    ContactField.BIRTHDAY,
    ContactField.NON_GREGORIAN_BIRTHDAY,
  ]);
  return details.map(({ id, fullName, nickname, company, birthday, nonGregorianBirthday }) => ({
    id,
    name: fullName || nickname || company || '',
    birthday: birthday ?? null,
    hasNonGregorianBirthday: Boolean(nonGregorianBirthday),
  }));
}

/** A contact has one birthday per linked account. Some accounts omit the year or append a time. */
function selectAndroidBirthday(rawDates) {
  const values = rawDates
    .filter(({ type, value }) => type === 'birthday' && value)
    .map(({ value }) => value);
  const valueWithYear = values.find((value) => DATE_WITH_YEAR.test(value));
  return valueWithYear?.match(DATE_WITH_YEAR)[0] ?? values[0] ?? null;
}

/**
 * The current API rejects the whole query for one malformed date, and the legacy `birthday` field
 * turns `--02-29` into 1 March. The legacy `rawDates` field holds the stored text.
 */
async function listAndroidContacts() {
  const { data } = await LegacyContacts.getContactsAsync({
    fields: [LegacyContacts.Fields.Birthday],
  });
  return data.map(({ id, lookupKey, name, rawDates = [] }) => ({
    // `id` is a row number, which belongs to another person after a restore on a new phone.
    id: lookupKey ?? id,
    name: name === ANDROID_MISSING_NAME ? '' : name,
    birthday: selectAndroidBirthday(rawDates),
    hasNonGregorianBirthday: false,
  }));
}

export const contacts = {
  /** Resolves to `granted`, `limited`, `denied` or `undetermined`, as `requestPermission` does. */
  getPermission: async () => toPermission(await getPermissionsAsync()),
  requestPermission: async () => toPermission(await requestPermissionsAsync()),

  /**
   * Resolves to `{ id, name, birthday, hasNonGregorianBirthday }` for each contact. `birthday` is
   * `{ year, month, day }` with `month` from 1 to 12, unvalidated text, or null.
   */
  listContacts: () => (Platform.OS === 'ios' ? listIosContacts() : listAndroidContacts()),

  /** Lets the user share more contacts under `limited` access. Resolves when the picker closes. */
  async presentAccessPicker() {
    await Contact.presentAccessPicker();
  },
};
