const CREATED_AT = Date.parse('2020-01-01T00:00:00Z');
let rowCount = 0;

function createRowFields(idPrefix) {
  rowCount += 1;
  return { id: `${idPrefix}-${rowCount}`, updatedAt: CREATED_AT, deleted: false };
}

export function createEvent(fields) {
  return {
    ...createRowFields('event'),
    title: 'Event',
    date: '2027-01-10',
    time: null,
    category: 'other',
    repeat: 'once',
    intervalN: null,
    intervalUnit: null,
    note: null,
    originYear: null,
    contactId: null,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function createReminder(fields) {
  return { ...createRowFields('reminder'), kind: 'sameDay', days: null, ...fields };
}

export function createGiftIdea(fields) {
  return {
    ...createRowFields('gift'),
    text: 'Gift',
    bought: false,
    createdAt: CREATED_AT,
    ...fields,
  };
}

/** Takes the event's fields, and the fields of its `reminders` and `giftIdeas`. */
export function createTestRecord({
  reminders = [],
  giftIdeas = [],
  unsentIds = [],
  ...fields
} = {}) {
  const event = createEvent(fields);
  return {
    event,
    reminders: reminders.map((reminder) => createReminder({ ...reminder, eventId: event.id })),
    giftIdeas: giftIdeas.map((giftIdea) => createGiftIdea({ ...giftIdea, eventId: event.id })),
    unsentIds,
  };
}
