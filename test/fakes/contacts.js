/**
 * `promptAnswer` is what the user chooses in the system prompt. Limited access hides the contacts
 * with `isShared: false` until the access picker has been shown. While `isFailing` is set,
 * `listContacts` rejects.
 */
export function createFakeContacts({ contacts: items = [], permissions }) {
  const contacts = {
    items,
    permission: permissions?.contacts ?? 'granted',
    promptAnswer: 'granted',
    promptCount: 0,
    accessPickerCount: 0,
    isFailing: false,

    getPermission: async () => contacts.permission,
    async requestPermission() {
      contacts.promptCount += 1;
      contacts.permission = contacts.promptAnswer;
      return contacts.permission;
    },
    async listContacts() {
      const { isFailing, permission, accessPickerCount } = contacts;
      if (isFailing) throw new Error('Fake contacts failure');
      if (permission === 'granted') return contacts.items;
      if (permission !== 'limited') throw new Error(`Contacts permission is ${permission}`);
      return contacts.items.filter(({ isShared = true }) => isShared || accessPickerCount > 0);
    },
    async presentAccessPicker() {
      contacts.accessPickerCount += 1;
    },
  };
  return contacts;
}
