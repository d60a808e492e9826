const mapPageItems = (data, mapItems) => ({
  ...data,
  pages: data.pages.map((page, pageIndex) => ({ ...page, items: mapItems(page.items, pageIndex) })),
});

const applySave = (data, { input }) => {
  const isTarget = (setlist) => setlist.id === input.id;
  const isNew = !data.pages.some((page) => page.items.some(isTarget));
  return mapPageItems(data, (setlists, pageIndex) =>
    isNew && pageIndex === 0
      ? [input, ...setlists]
      : setlists.map((setlist) => (isTarget(setlist) ? { ...setlist, ...input } : setlist)),
  );
};

const applyDeletion = (data, { input }) =>
  mapPageItems(data, (setlists) => setlists.filter((setlist) => setlist.id !== input.id));

export const SETLIST_WRITES = {
  saveSetlist: { updates: { listSetlists: applySave } },
  deleteSetlist: { updates: { listSetlists: applyDeletion } },
};
