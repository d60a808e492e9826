import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { affectsOperation, applyPendingWrites } from '../services/writes';
import { selectPendingWrites } from '../store/pendingWritesSlice';
import { selectIsRetryingWrite } from '../store/writeRetrySlice';

/** Returns the pending writes that satisfy `predicate`, oldest first. */
export const usePendingWrites = (predicate) =>
  useSelector((state) => selectPendingWrites(state).filter(predicate), shallowEqual);

export const usePendingWriteCount = () => useSelector((state) => selectPendingWrites(state).length);

export const useIsRetryingWrite = () => useSelector(selectIsRetryingWrite);

/** Returns the `data` of `readOperation` as it will be once the pending writes are sent. */
export const useDataWithPendingWrites = (readOperation, data) => {
  const writes = usePendingWrites((write) => affectsOperation(write, readOperation));
  return useMemo(
    () => data && applyPendingWrites(readOperation, data, writes),
    [readOperation, data, writes],
  );
};
