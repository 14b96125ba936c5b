/** Changes to a record's gift ideas. `context` is `{ now, createId }`. */
import * as v from 'valibot';

import { AppError } from '../AppError';
import { MAX_GIFT_IDEA_COUNT, MAX_GIFT_IDEA_LENGTH } from '../limits';
import { compareStrings } from './ordering';
import { applyLocalChanges, createRow, updateRow } from './records';
import { giftIdeaTextSchema } from './schemas';

export function listLiveGiftIdeas({ giftIdeas }) {
  return giftIdeas.filter((row) => !row.deleted);
}

/** Newest first. The id breaks ties, so that every device shows the same order. */
export function compareGiftIdeas(first, second) {
  return second.createdAt - first.createdAt || compareStrings(first.id, second.id);
}

/** Returns the `AppError` that prevents storing `text`, or null. */
export function findTextError(text) {
  if (v.is(giftIdeaTextSchema, text.trim())) return null;
  return new AppError(
    `Gift idea text must have 1 to ${MAX_GIFT_IDEA_LENGTH} characters`,
    'giftIdeas.lengthLimit',
    { limit: MAX_GIFT_IDEA_LENGTH },
  );
}

/** Returns the `AppError` that prevents adding a gift idea to `record`, or null. */
export function findCapacityError(record) {
  const giftIdeaCount = listLiveGiftIdeas(record).length;
  if (giftIdeaCount < MAX_GIFT_IDEA_COUNT) return null;
  return new AppError(
    `giftIdeaCount ${giftIdeaCount} has reached ${MAX_GIFT_IDEA_COUNT}`,
    'giftIdeas.countLimit',
    { limit: MAX_GIFT_IDEA_COUNT },
  );
}

export function addGiftIdea(record, text, context) {
  const error = findCapacityError(record) ?? findTextError(text);
  if (error !== null) throw error;

  // A new idea sorts first even if the clock went back.
  const createdAt = Math.max(context.now, ...record.giftIdeas.map((row) => row.createdAt + 1));
  const fields = { eventId: record.event.id, text: text.trim(), bought: false, createdAt };
  return applyLocalChanges(record, {
    giftIdeas: [...record.giftIdeas, createRow(fields, context)],
  });
}

function updateGiftIdea(record, giftIdeaId, changes, { now }) {
  if (!record.giftIdeas.some((row) => row.id === giftIdeaId)) {
    throw new Error(`No gift idea has giftIdeaId "${giftIdeaId}"`);
  }
  return applyLocalChanges(record, {
    giftIdeas: record.giftIdeas.map((row) =>
      row.id === giftIdeaId ? updateRow(row, changes, now) : row,
    ),
  });
}

/** An edit also undoes a concurrent deletion. */
export function editGiftIdea(record, giftIdeaId, text, context) {
  const error = findTextError(text);
  if (error !== null) throw error;
  return updateGiftIdea(record, giftIdeaId, { text: text.trim(), deleted: false }, context);
}

export function setGiftIdeaBought(record, giftIdeaId, bought, context) {
  return updateGiftIdea(record, giftIdeaId, { bought }, context);
}

export function deleteGiftIdea(record, giftIdeaId, context) {
  return updateGiftIdea(record, giftIdeaId, { deleted: true }, context);
}
