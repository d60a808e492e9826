export const GAME_WRITES = {};
