import { createContext, use } from 'react';

export const ShareCardContext = createContext(null);

/** Returns `shareCard({ message, card })`, where `card` holds the props of a ShareCard. */
export const useShareCard = () => use(ShareCardContext);
