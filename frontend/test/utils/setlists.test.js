import fc from 'fast-check';
import { moveItem } from '../../utils/setlists';

const moveArbitrary = fc
  .uniqueArray(fc.integer(), { minLength: 1, maxLength: 25 })
  .chain((items) =>
    fc.tuple(fc.constant(items), fc.nat(items.length - 1), fc.nat(items.length - 1)),
  );

test('moveItem puts the item at toIndex and keeps the order of the others', () => {
  fc.assert(
    fc.property(moveArbitrary, ([items, fromIndex, toIndex]) => {
      const isOtherItem = (item) => item !== items[fromIndex];

      const movedItems = moveItem(items, fromIndex, toIndex);

      expect(movedItems).toHaveLength(items.length);
      expect(movedItems[toIndex]).toBe(items[fromIndex]);
      expect(movedItems.filter(isOtherItem)).toEqual(items.filter(isOtherItem));
    }),
    { seed: 6 },
  );
});

test('moveItem moves an item that is dropped past the end to the end', () => {
  expect(moveItem(['a', 'b', 'c'], 0, 3)).toEqual(['b', 'c', 'a']);
});
