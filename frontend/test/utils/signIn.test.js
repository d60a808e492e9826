import fc from 'fast-check';
import { parseSignInCode } from '../../utils/signIn';

test.each([
  ['a typed digit', '004', '00', '004'],
  ['a deleted digit', '00', '004', '00'],
  ['a typed letter', '00a', '00', '00'],
  ['a paste with spaces', ' 004 217 ', '', '004217'],
  ['a pasted sentence', 'Tu código es 004217. Caduca en 10 minutos', '', '004217'],
  ['a seventh digit', '0042179', '004217', '004217'],
])('parseSignInCode handles %s', (_, text, previousCode, expectedCode) => {
  expect(parseSignInCode(text, previousCode)).toBe(expectedCode);
});

test('a whole code pasted after any digits replaces them', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{0,6}$/), fc.stringMatching(/^\d{6}$/), (typed, pasted) => {
      expect(parseSignInCode(`${typed} ${pasted} `, typed)).toBe(pasted);
    }),
    { seed: 20270108 },
  );
});
