// The columns of each importable record type. `es` and `en` are the headers of the templates. A
// file may also use the column's key, or one of `aliases` when it has none of those three.
// A column with `replaces` makes those required columns unnecessary.
const nameColumn = { es: 'nombre', en: 'name', isRequired: true };
const countryColumn = { es: 'país', en: 'country', isRequired: true };
const cityColumn = {
  es: 'ciudad',
  en: 'city',
  aliases: ['localidad', 'población', 'municipio', 'town'],
  isRequired: true,
};
const imageColumn = { es: 'imagen', en: 'image', aliases: ['póster', 'foto', 'photo'] };

const buildOptionColumn = (letter, number) => ({
  es: `opción ${letter}`,
  en: `option ${letter}`,
  aliases: ['', 'opción', 'respuesta', 'option', 'answer'].flatMap((word) => [
    `${word} ${letter}`,
    `${word} ${number}`,
  ]),
  isRequired: true,
});

const IMPORT_COLUMNS = {
  event: {
    name: {
      ...nameColumn,
      aliases: ['evento', 'nombre del evento', 'título', 'event', 'event name', 'title'],
    },
    kind: { es: 'tipo', en: 'kind', aliases: ['tipo de evento', 'type'] },
    venue: { es: 'sala', en: 'venue', aliases: ['recinto', 'lugar', 'local'], isRequired: true },
    city: cityColumn,
    country: countryColumn,
    startsAt: {
      es: 'inicio',
      en: 'start',
      aliases: ['fecha', 'fecha y hora', 'fecha inicio', 'fecha de inicio', 'date', 'start date'],
      isRequired: true,
    },
    startTime: { es: 'hora', en: 'time', aliases: ['hora inicio', 'hora de inicio'] },
    endsAt: { es: 'fin', en: 'end', aliases: ['final', 'fecha fin', 'fecha de fin', 'end date'] },
    endTime: { es: 'hora de fin', en: 'end time', aliases: ['hora fin'] },
    bandIds: {
      es: 'bandas',
      en: 'bands',
      aliases: ['banda', 'grupos', 'grupo', 'artistas', 'cartel', 'band', 'artists', 'lineup'],
      isRequired: true,
    },
    ticketUrl: {
      es: 'entradas',
      en: 'tickets',
      aliases: ['enlace de entradas', 'boletos', 'ticket link'],
    },
    price: { es: 'precio', en: 'price' },
    timeZone: { es: 'zona horaria', en: 'time zone', aliases: ['huso horario', 'huso'] },
    description: { es: 'descripción', en: 'description' },
    imageUrl: imageColumn,
    isSoldOut: { es: 'agotado', en: 'sold out', aliases: ['entradas agotadas'] },
    status: { es: 'estado', en: 'status' },
  },
  band: {
    name: { ...nameColumn, aliases: ['banda', 'grupo', 'artista', 'band', 'artist'] },
    country: countryColumn,
    city: cityColumn,
    genres: {
      es: 'géneros',
      en: 'genres',
      aliases: ['género', 'estilos', 'estilo', 'genre'],
      isRequired: true,
    },
    formedYear: {
      es: 'año de formación',
      en: 'year formed',
      aliases: ['año', 'año formación', 'fundación', 'year', 'formed', 'formed year'],
    },
    imageUrl: imageColumn,
  },
  triviaQuestion: {
    text: { es: 'pregunta', en: 'question', aliases: ['texto', 'enunciado'], isRequired: true },
    optionA: buildOptionColumn('A', 1),
    optionB: buildOptionColumn('B', 2),
    optionC: buildOptionColumn('C', 3),
    optionD: buildOptionColumn('D', 4),
    options: {
      es: 'opciones',
      en: 'options',
      replaces: ['optionA', 'optionB', 'optionC', 'optionD'],
    },
    answer: {
      es: 'respuesta correcta',
      en: 'correct answer',
      aliases: ['correcta', 'opción correcta', 'respuesta', 'solución', 'correct'],
      isRequired: true,
    },
    correctIndex: { es: 'índice correcto', en: 'correct index', replaces: ['answer'] },
    difficulty: {
      es: 'dificultad',
      en: 'difficulty',
      aliases: ['nivel', 'level'],
      isRequired: true,
    },
    explanation: { es: 'explicación', en: 'explanation' },
    active: { es: 'activa', en: 'active', aliases: ['activo'] },
  },
  quote: {
    text: { es: 'frase', en: 'quote', aliases: ['cita', 'texto'], isRequired: true },
    attribution: {
      es: 'autoría',
      en: 'attribution',
      aliases: ['atribución', 'autor', 'banda', 'author', 'band'],
      isRequired: true,
    },
    date: { es: 'fecha', en: 'date', aliases: ['día', 'day'], isRequired: true },
  },
};

const IMPORT_RECORD_TYPES = Object.keys(IMPORT_COLUMNS);

module.exports = { IMPORT_COLUMNS, IMPORT_RECORD_TYPES };
