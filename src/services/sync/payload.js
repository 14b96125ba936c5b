/** One remote record holds an event and all its child rows, so no child row arrives alone. */
import * as v from 'valibot';

import { recordSchema } from '../../domain/events/schemas';

/** Raise it with any new field: an older app would drop that field when it rewrites the payload. */
const PAYLOAD_VERSION = 1;

const payloadSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(PAYLOAD_VERSION), rows: v.omit(recordSchema, ['unsentIds']) }),
);

export function encodePayload({ event, reminders, giftIdeas }) {
  return JSON.stringify({ version: PAYLOAD_VERSION, rows: { event, reminders, giftIdeas } });
}

/** Returns `{ event, reminders, giftIdeas }`, or null if `payload` is invalid or of a newer version. */
export function decodePayload(payload, eventId) {
  const result = v.safeParse(payloadSchema, payload);
  if (!result.success) return null;

  const { rows } = result.output;
  const childRows = [...rows.reminders, ...rows.giftIdeas];
  const isOwnEvent = rows.event.id === eventId && childRows.every((row) => row.eventId === eventId);
  return isOwnEvent ? rows : null;
}
