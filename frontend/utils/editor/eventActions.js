const STATUS_ACTIONS = {
  scheduled: ['postpone', 'cancel'],
  postponed: ['resume', 'cancel'],
  cancelled: ['restore', 'postpone'],
  past: [],
};

export const STATUS_BY_ACTION = {
  postpone: 'postponed',
  cancel: 'cancelled',
  resume: 'scheduled',
  restore: 'scheduled',
};

/** For an editor, an event stays postponed after its old date has passed. */
export const getEditorStatus = (event) =>
  event.announcedStatus === 'postponed' ? 'postponed' : event.status;

/** Returns the keys of STATUS_BY_ACTION that apply to `event`. A past date cannot be resumed. */
export const listStatusActions = (event) =>
  STATUS_ACTIONS[getEditorStatus(event)].filter(
    (action) => action !== 'resume' || event.status !== 'past',
  );

/** Returns whether members are notified when `event` is changed or deleted. */
export const isUpcomingEvent = (event) => ['scheduled', 'postponed'].includes(event.status);
