import { wrapDetails, wrapEmail } from '../../utils/lineBreaks';

test('wrapDetails keeps each dot with the detail before it', () => {
  expect(wrapDetails('Doom · Vigo · 1998', false)).toBe('Doom\u00a0· Vigo\u00a0· 1998');
});

test('wrapDetails keeps a short detail on one line, and lets a long one break', () => {
  expect(wrapDetails('Sala Caldera, Madrid · Sáb 9 ene', false).split(' ')).toEqual([
    'Sala',
    'Caldera,',
    'Madrid\u00a0·',
    'Sáb\u00a09\u00a0ene',
  ]);
});

test('wrapDetails leaves a text without details unchanged', () => {
  expect(wrapDetails('Ver todas', false)).toBe('Ver todas');
});

test('wrapDetails gives each stacked detail its own line', () => {
  expect(wrapDetails('Doom · Vigo · 1998', true)).toBe('Doom\nVigo\n1998');
});

test('wrapEmail allows a line break before the @ and each dot', () => {
  expect(wrapEmail('fan@example.com').split('\u200b')).toEqual(['fan', '@example', '.com']);
});
