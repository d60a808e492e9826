import { createContext, use } from 'react';

export const BlockTouchesContext = createContext(null);

/** Returns `blockTouches()`, which makes the app ignore the second tap of a double tap. */
export const useBlockTouches = () => use(BlockTouchesContext);
