export const FAVOURITE_LIST_NAMES = { band: 'bands', event: 'events' };

// `preview` is the band or event itself.
const applyFavourite = (favourites, { input, preview }) => {
  const listName = FAVOURITE_LIST_NAMES[input.targetType];
  const otherRecords = favourites[listName].filter((record) => record.id !== input.targetId);
  return {
    ...favourites,
    [listName]: input.isFavourite ? [preview, ...otherRecords] : otherRecords,
  };
};

export const FAVOURITE_WRITES = {
  toggleFavourite: { updates: { listFavourites: applyFavourite }, invalidates: ['listEvents'] },
};
