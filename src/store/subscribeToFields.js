/** Calls `listener` when any of the store's `fields` changes. Returns the unsubscribe function. */
export function subscribeToFields(store, fields, listener) {
  return store.subscribe((state, previousState) => {
    if (fields.some((field) => state[field] !== previousState[field])) listener();
  });
}
