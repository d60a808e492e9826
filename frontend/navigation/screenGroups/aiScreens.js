export const AI_SCREENS = [];
