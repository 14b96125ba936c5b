export const SAMPLE_CONTACTS = [];
