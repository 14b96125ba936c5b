import * as v from 'valibot';

/** Every stored value is the JSON text of `{ version, data }`. */
const FORMAT_VERSION = 1;

export function encodeValue(data) {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/**
 * Reads the values of `keys`, and validates their `data` with `dataSchema`. Returns `values`, a map
 * from key to data, and `unreadableKeys`, whose values are invalid or have another version. A key
 * without a value is in `missingKeys`.
 */
export async function readValues(storage, keys, dataSchema) {
  const valueSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ version: v.literal(FORMAT_VERSION), data: dataSchema }),
  );

  const values = new Map();
  const unreadableKeys = [];
  const missingKeys = [];
  for (const [key, text] of await storage.getItems(keys)) {
    const result = v.safeParse(valueSchema, text);
    if (result.success) values.set(key, result.output.data);
    else if (typeof text === 'string') unreadableKeys.push(key);
    else missingKeys.push(key);
  }
  return { values, unreadableKeys, missingKeys };
}
