/** Selects the category of a CSV entry, by the table in docs/importing.md. */
import { listDateFields } from './csvColumns';
import { findCategory, findCategoryInTitle } from './csvValues';

/** Beside a birthday or anniversary column, these describe the person and not the event. */
const GROUP_CATEGORIES = ['work', 'other'];

function findStatedCategory({ fields, dateField }) {
  const category = findCategory(fields.category) ?? findCategory(fields.title);
  if (dateField === 'date') return category;

  const appliesToDate =
    category !== null &&
    !GROUP_CATEGORIES.includes(category) &&
    listDateFields(fields).length === 1;
  return appliesToDate ? category : dateField;
}

/** `isOrigin` and `isOverYearAhead` describe the entry's date, as `readDate` defines them. */
export function readCategory(entry, { isOrigin, isOverYearAhead }) {
  const statedCategory = findStatedCategory(entry);
  if (statedCategory !== null) return statedCategory;
  if (isOverYearAhead) return 'other';

  const { title, name, category, repeat, time } = entry.fields;
  const isNameOnly = [title, category, repeat, time].every((text) => text === '');
  return findCategoryInTitle(title || name) ?? (isNameOnly && isOrigin ? 'birthday' : 'other');
}
