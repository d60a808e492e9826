import { selectPendingWrites } from '../../store/pendingWritesSlice';
import { buildTestBand } from './testRecords';

export const buildFavouriteWrite = (targetId, isFavourite = true) => ({
  operation: 'toggleFavourite',
  input: { targetType: 'band', targetId, isFavourite },
  preview: buildTestBand({ id: targetId }),
});

export const buildProfileWrite = (input) => ({ operation: 'updateProfile', input });

export const countPendingWrites = ({ services }) =>
  selectPendingWrites(services.store.getState()).length;
