export const syncStore = {};
