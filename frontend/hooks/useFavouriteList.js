import { useState } from 'react';
import { useFavourites } from './useFavourites';

const hasNewRecord = (records, listedRecords) => {
  const listedIds = new Set(listedRecords.map(({ id }) => id));
  return records.some(({ id }) => !listedIds.has(id));
};

/**
 * As useFavourites, for one `listName`: `bands` or `events`. A removed favourite keeps its row
 * while the list is open, so that a second tap undoes the removal.
 */
export const useFavouriteList = (listName) => {
  const query = useFavourites();
  const records = query.data?.[listName];
  const [listedRecords, setListedRecords] = useState([]);
  if (records && hasNewRecord(records, listedRecords)) {
    setListedRecords(records);
  }
  const recordById = new Map(records?.map((record) => [record.id, record]));
  return {
    ...query,
    data: records && listedRecords.map((record) => recordById.get(record.id) ?? record),
  };
};
