import * as v from 'valibot';

/** Every stored value is the JSON text of `{ version, data }`. */
const FORMAT_VERSION = 1;

export function encodeValue(data) {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/**
 * Reads every value whose key starts with `keyPrefix`, and validates its `data` with `dataSchema`.
 * Returns `values`, a map from the rest of the key to the data, and `unreadableNames`, the rest of
 * each key whose value is invalid or has another version.
 */
export async function readValues(storage, keyPrefix, dataSchema) {
  const valueSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ version: v.literal(FORMAT_VERSION), data: dataSchema }),
  );
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));

  const values = new Map();
  const unreadableNames = new Set();
  for (const [key, text] of await storage.getItems(keys)) {
    const name = key.slice(keyPrefix.length);
    const result = v.safeParse(valueSchema, text);
    if (result.success) values.set(name, result.output.data);
    else unreadableNames.add(name);
  }
  return { values, unreadableNames };
}
