/** An address book with the usual irregular entries. Limited access hides `isShared: false`. */
export const SAMPLE_CONTACTS = [
  { name: 'Dilan Aziz', birthday: { year: 1994, month: 2, day: 11 } },
  { name: 'Nora Okafor', birthday: { year: 1988, month: 7, day: 3 } },
  { name: 'Aunt Shirin', birthday: { year: null, month: 4, day: 15 } },
  { name: 'Zoë García', birthday: { year: null, month: 2, day: 29 }, isShared: false },
  { name: 'Omar Karim', birthday: { year: 1604, month: 6, day: 20 }, isShared: false },
  { name: 'Ben Chen', birthday: { year: 2001, month: 12, day: 9 }, isShared: false },
  { name: 'ليلى الحسن', birthday: { year: 1979, month: 10, day: 27 }, isShared: false },
  { name: 'هێمن مەحموود', birthday: { year: 1991, month: 3, day: 21 }, isShared: false },
  { name: 'Uncle Jamal', birthday: 'spring 88', isShared: false },
  { name: 'Dentist', birthday: null },
].map((contact, index) => ({ id: `contact-${index + 1}`, ...contact }));
