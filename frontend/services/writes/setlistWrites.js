import { applyListDeletion, upsertListItem } from './pagedListUpdates';

export const SETLIST_WRITES = {
  saveSetlist: { updates: { listSetlists: (list, { input }) => upsertListItem(list, input) } },
  deleteSetlist: { updates: { listSetlists: applyListDeletion } },
};
