/** The icon and colour of each answer outcome. */
export const OUTCOME_MARKS = {
  correct: { icon: 'checkmark-circle', color: 'success' },
  wrong: { icon: 'close-circle', color: 'danger' },
  timeout: { icon: 'time', color: 'danger' },
};
