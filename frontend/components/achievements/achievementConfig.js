/** For each kind: its icon, its share card's artwork, and the `route` on which it can be earned. */
export const ACHIEVEMENT_CONFIG = {
  triviaPerfect: { icon: 'trophy', artwork: 'crowd-violet', route: ['Trivia', { mode: 'random' }] },
  triviaStreak5: { icon: 'flame', artwork: 'flames-amber', route: ['Trivia', { mode: 'daily' }] },
  firstSetlist: { icon: 'list', artwork: 'crowd-teal', route: ['SetlistGenerator'] },
  tenFavourites: { icon: 'heart', artwork: 'crowd-crimson', route: ['AgendaTab'] },
  battleVoter: { icon: 'flash', artwork: 'lightning-violet', route: ['Battle'] },
};
