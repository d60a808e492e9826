const mapPageItems = (list, mapItems) => ({
  ...list,
  pages: list.pages.map((page, pageIndex) => ({ ...page, items: mapItems(page.items, pageIndex) })),
});

/** Merges `record` into the item of `list` with its id, or else adds it as the first item. */
export const upsertListItem = (list, record) => {
  const isTarget = (item) => item.id === record.id;
  const isNew = !list.pages.some((page) => page.items.some(isTarget));
  return mapPageItems(list, (items, pageIndex) =>
    isNew && pageIndex === 0
      ? [record, ...items]
      : items.map((item) => (isTarget(item) ? { ...item, ...record } : item)),
  );
};

/** Applies a write that deletes the record with `input.id`. */
export const applyListDeletion = (list, { input }) =>
  mapPageItems(list, (items) => items.filter((item) => item.id !== input.id));
