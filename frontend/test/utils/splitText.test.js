import fc from 'fast-check';
import { splitText } from '../../utils/splitText';

const checkParts = (predicate) =>
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.integer({ min: 2, max: 6 }), (text, maxLength) =>
      predicate(splitText(text, maxLength), text, maxLength),
    ),
    { seed: 1 },
  );

test('the parts join to the text after a round trip through UTF-8', () => {
  checkParts((parts, text) => parts.map((part) => Buffer.from(part).toString()).join('') === text);
});

test('no part exceeds maxLength', () => {
  checkParts((parts, text, maxLength) => parts.every((part) => part.length <= maxLength));
});
