export const SETLIST_WRITES = {};
