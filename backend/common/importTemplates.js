const { IMPORT_COLUMNS } = require('./importColumns');

// Excel reads a CSV file as UTF-8 only after a byte order mark, and splits it on the list separator
// of its locale. A `sep=` line would make it ignore the mark.
const BYTE_ORDER_MARK = '\uFEFF';
const DELIMITERS = { es: ';', en: ',' };

const FILE_NAMES = {
  event: { es: 'eventos', en: 'events' },
  band: { es: 'bandas', en: 'bands' },
  triviaQuestion: { es: 'preguntas', en: 'questions' },
  quote: { es: 'frases', en: 'quotes' },
};

// The samples are fictional. They hold no delimiter or quotation mark, so they need no quoting.
const buildSampleRows = (year) => ({
  event: {
    name: 'Gira Hierro y Ceniza',
    kind: { es: 'concierto', en: 'concert' },
    venue: 'Sala Caldera',
    city: 'Logroño',
    country: { es: 'España', en: 'Spain' },
    startsAt: { es: `15/03/${year} 21:00`, en: `15 March ${year} at 21:00` },
    endsAt: '',
    bandIds: 'Yunque Negro | Las Furias',
    ticketUrl: 'https://example.com/hierro-y-ceniza',
    price: '25 €',
    timeZone: 'Europe/Madrid',
  },
  band: {
    name: 'Yunque Negro',
    country: { es: 'España', en: 'Spain' },
    city: 'Madrid',
    genres: 'Thrash metal | Heavy metal',
    formedYear: '2003',
  },
  triviaQuestion: {
    text: {
      es: '¿Qué instrumento suele tener cuatro cuerdas?',
      en: 'Which instrument usually has four strings?',
    },
    optionA: { es: 'La guitarra', en: 'The guitar' },
    optionB: { es: 'El bajo', en: 'The bass' },
    optionC: { es: 'El teclado', en: 'The keyboard' },
    optionD: { es: 'La batería', en: 'The drums' },
    answer: 'B',
    difficulty: { es: 'fácil', en: 'easy' },
    explanation: { es: 'La guitarra suele tener seis.', en: 'The guitar usually has six.' },
  },
  quote: {
    text: {
      es: 'Ningún mar en calma nos dio una buena canción',
      en: 'No calm sea ever gave us a good song',
    },
    attribution: 'Lobo de Mar',
    date: { es: `15/03/${year}`, en: `15 March ${year}` },
  },
});

/** Returns `{ fileName, text }`: a CSV file with a header and a sample row dated after `now`. */
const buildImportTemplate = (recordType, language, now) => {
  const sampleRow = buildSampleRows(now.getFullYear() + 1)[recordType];
  const headers = Object.keys(sampleRow).map((key) => IMPORT_COLUMNS[recordType][key][language]);
  const cells = Object.values(sampleRow).map((sample) => sample[language] ?? sample);
  const lines = [headers, cells].map((line) => `${line.join(DELIMITERS[language])}\r\n`);
  return {
    fileName: `estruendo-${FILE_NAMES[recordType][language]}.csv`,
    text: BYTE_ORDER_MARK + lines.join(''),
  };
};

module.exports = { buildImportTemplate };
