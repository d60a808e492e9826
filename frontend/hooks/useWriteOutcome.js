import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Returns `{ result }` or `{ error }` once the write of `recordId` leaves the queue, else `{}`. */
export const useWriteOutcome = (recordId) => {
  const { subscribeToWrites } = useServices();
  const [outcome, setOutcome] = useState(null);

  useEffect(
    () =>
      subscribeToWrites((nextOutcome) => {
        if (nextOutcome.write.input.id === recordId) {
          setOutcome(nextOutcome);
        }
      }),
    [subscribeToWrites, recordId],
  );

  return outcome?.write.input.id === recordId ? outcome : {};
};
