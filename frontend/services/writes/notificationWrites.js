export const NOTIFICATION_WRITES = {};
