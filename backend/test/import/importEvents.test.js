const assert = require('node:assert/strict');
const { test } = require('node:test');
const iconv = require('iconv-lite');
const pick = require('lodash/pick');
const { createTestBand, createTestBands } = require('../support/testRecords');
const { buildEventCsv, setUpImportApi, summarizeErrors } = require('./importSupport');

const api = setUpImportApi();

const createSameNameBands = () =>
  createTestBands([
    { id: 'spanish', name: 'Fragua Muda', country: 'ES', city: 'Bilbao' },
    { id: 'chilean', name: 'Fragua Muda', country: 'CL', city: 'Santiago' },
  ]);

for (const encoding of ['utf8', 'windows-1252']) {
  test(`importRecords keeps the punctuation of a Spanish Excel file in ${encoding}`, async () => {
    const text =
      'nombre;ciudad;precio;sala;país;inicio;bandas;zona horaria\r\n' +
      'Rock’n’Sal – Otoño;Logroño;25 €;Caldera;ES;03/04/2027 21:00;;Madrid\r\n';

    await api.importFile('event', iconv.encode(text, encoding, { addBOM: true }));

    const [{ name, city, price }] = await api.guest.listAll('listEvents');
    assert.deepEqual([name, city, price], ['Rock’n’Sal – Otoño', 'Logroño', '25 €']);
  });
}

test('importRecords reads the field names of an Event as headers', async () => {
  await createTestBand({ id: 'yunque' });
  const file =
    'name,kind,venue,city,country,startsAt,endsAt,bandIds,ticketUrl,timeZone\n' +
    'Fest,festival,Park,Lima,PE,2027-05-15 21:00,2027-05-16 23:00,Yunque Negro,https://example.com,';

  await api.importFile('event', file);

  const [{ kind, endsAt, bandIds, ticketUrl }] = await api.guest.listAll('listEvents');
  assert.deepEqual(
    [kind, endsAt, bandIds, ticketUrl],
    ['festival', '2027-05-17T04:00:00.000Z', ['yunque'], 'https://example.com'],
  );
});

const VALID_CELLS = [
  [{ inicio: '03/04/2027 21:00' }, { startsAt: '2027-04-03T19:00:00.000Z' }],
  [{ inicio: '03/04/2027', hora: '21.30' }, { startsAt: '2027-04-03T19:30:00.000Z' }],
  [{ inicio: '2027-04-03T21:00:00Z' }, { startsAt: '2027-04-03T21:00:00.000Z' }],
  [{ fin: '02:00' }, { endsAt: '2027-04-04T00:00:00.000Z' }],
  [
    { fin: '-', entradas: 'N/A' },
    { endsAt: null, ticketUrl: null },
  ],
  [{ país: 'spain' }, { country: 'ES' }],
  [{ país: 'Corea del Sur', 'zona horaria': '' }, { country: 'KR' }],
  [
    { 'zona horaria': 'Canarias' },
    { timeZone: 'Atlantic/Canary', startsAt: '2027-04-03T20:00:00.000Z' },
  ],
  [{ país: 'Perú', 'zona horaria': '' }, { timeZone: 'America/Lima' }],
  [{ país: 'Argentina', 'zona horaria': '' }, { timeZone: 'America/Argentina/Buenos_Aires' }],
  [{ país: 'MX', 'zona horaria': 'America/Monterrey' }, { timeZone: 'America/Monterrey' }],
  [{ país: 'EE.UU.', 'zona horaria': 'hora de Nueva York' }, { timeZone: 'America/New_York' }],
  [{ entradas: 'www.example.com/a' }, { ticketUrl: 'https://www.example.com/a' }],
  [
    { agotado: 'Sí', estado: 'Cancelado' },
    { isSoldOut: true, status: 'cancelled' },
  ],
  [
    { nombre: 'A\nB', descripción: 'C\nD' },
    { name: 'A B', description: 'C\nD' },
  ],
];

for (const [cells, expectedFields] of VALID_CELLS) {
  test(`importRecords reads the event cells ${JSON.stringify(cells)}`, async () => {
    assert.deepEqual(
      pick(await api.importEvent(cells), Object.keys(expectedFields)),
      expectedFields,
    );
  });
}

const INVALID_CELLS = [
  ['nombre', '', 'required'],
  ['ciudad', 'LogroÃ±o', 'corruptText'],
  ['ciudad', 'Logro\uFFFDo', 'corruptText'],
  ['tipo', 'ópera', 'unknownKind'],
  ['país', 'Mordor', 'unknownCountry'],
  ['inicio', '03/04/2027', 'missingTime'],
  ['inicio', '04/23/2027 21:00', 'monthFirstDate'],
  ['inicio', '28/03/2027 02:30', 'nonexistentTime'],
  ['hora', 'tarde', 'invalidTime'],
  ['fin', '02/04/2027 21:00', 'beforeStart'],
  ['fin', '20:00', 'beforeStart'],
  ['fin', '03/06/2027 21:00', 'durationTooLong'],
  ['entradas', 'en taquilla', 'webUrl'],
  ['zona horaria', 'America/Lima', 'unknownTimeZone'],
];

for (const [column, cell, code] of INVALID_CELLS) {
  test(`importRecords reports ${code} for "${cell}" in the column ${column}`, async () => {
    const result = await api.importFile('event', buildEventCsv({ [column]: cell }));

    assert.deepEqual(summarizeErrors(result), [[2, column, code]]);
  });
}

test('importRecords names the row of 31 February and writes nothing', async () => {
  const result = await api.importFile('event', buildEventCsv({}, { inicio: '31/02/2027 21:00' }));

  assert.deepEqual(summarizeErrors(result), [[3, 'inicio', 'invalidDate']]);
  assert.equal(result.createdCount, 0);
  assert.deepEqual(await api.guest.listAll('listEvents'), []);
});

test('importRecords names the zones of Spain when the file has no zone column', async () => {
  const file = 'evento,sala,ciudad,país,fecha,bandas\nNoche,Caldera,Vigo,España,3/4/27 21h,';

  assert.deepEqual((await api.importFile('event', file)).errors, [
    {
      row: 2,
      column: 'zona horaria',
      code: 'missingTimeZone',
      params: { value: '', country: 'ES', options: ['Europe/Madrid', 'Atlantic/Canary'] },
      message:
        'Row 2, column "zona horaria": must name a time zone of ES: Europe/Madrid, Atlantic/Canary',
    },
  ]);
});

test('importRecords reads a lineup cell with a comma as one band', async () => {
  await createTestBands([
    { id: 'whole', name: 'Sal, Humo y Acero' },
    { name: 'Sal' },
    { name: 'Humo y Acero' },
  ]);

  assert.deepEqual((await api.importEvent({ bandas: 'Sal, Humo y Acero' })).bandIds, ['whole']);
});

test('importRecords keeps the order of a lineup and lists each band once', async () => {
  await createTestBands([
    { id: 'anima', name: 'Ánima' },
    { id: 'zarpazo', name: 'Zarpazo' },
  ]);

  const event = await api.importEvent({ bandas: 'ZARPAZO | anima|Zarpazo|' });

  assert.deepEqual(event.bandIds, ['zarpazo', 'anima']);
});

test('importRecords reports each unknown band of a lineup', async () => {
  const { errors } = await api.importFile('event', buildEventCsv({ bandas: 'Ánima|Zarpazo' }));

  assert.deepEqual(
    errors.map(({ code, params }) => [code, params.value]),
    [
      ['unknownBand', 'Ánima'],
      ['unknownBand', 'Zarpazo'],
    ],
  );
});

test('importRecords names both bands that share a name', async () => {
  await createSameNameBands();

  const result = await api.importFile('event', buildEventCsv({ bandas: 'Fragua Muda' }));

  assert.deepEqual(summarizeErrors(result), [[2, 'bandas', 'ambiguousBand']]);
  assert.deepEqual(result.errors[0].params.options, [
    'Fragua Muda (Bilbao, España)',
    'Fragua Muda (Santiago, Chile)',
  ]);
});

for (const origin of ['Chile', 'Santiago, Chile']) {
  test(`importRecords chooses among bands of one name by the origin "${origin}"`, async () => {
    await createSameNameBands();

    assert.deepEqual((await api.importEvent({ bandas: `Fragua Muda (${origin})` })).bandIds, [
      'chilean',
    ]);
  });
}
