const { NEXT_YEAR } = require('./editorActions');

const EVENT_HEADER = 'Nombre;Sala;Ciudad;País;Inicio;Bandas;Precio;Zona horaria;Promotor';

const buildEventLine = ({
  name,
  start = `15/03/${NEXT_YEAR} 21:00`,
  bands = 'Yunque Negro | Las Furias',
  timeZone = 'Madrid',
}) =>
  [name, 'Sala Añil', 'Logroño', 'España', start, bands, '25 €', timeZone, 'Ruido SL'].join(';');

/** Returns the text that Spanish Excel saves for `events`. The import ignores its last column. */
const buildEventCsv = (events) => [EVENT_HEADER, ...events.map(buildEventLine)].join('\r\n');

const buildFile = (content, name = 'gira.csv') => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(content),
});

const WORKBOOK_FILE = buildFile('PK\x03\x04', 'gira.xlsx');

module.exports = { WORKBOOK_FILE, buildEventCsv, buildFile };
