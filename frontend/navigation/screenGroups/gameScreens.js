export const GAME_SCREENS = [];
