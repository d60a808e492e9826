const { GENRE_NAMES } = require('@estruendo/common/genres');

// Fictional, and the same for every band.
const SONG_TITLES = [
  'Hierro y ceniza',
  'Sin tregua',
  'Ciudad de humo',
  'La fragua',
  'Nadie duerme',
  'Óxido',
  'Último aviso',
  'Sangre de asfalto',
  'El peso del trueno',
  'Cuervos de neón',
  'A contraluz',
  'Sal en la herida',
  'Kilómetro cero',
  'Hijos del apagón',
  'La hora del lobo',
  'Cristal y alambre',
  'Tierra quemada',
  'Motor de medianoche',
  'Lo que arde',
  'Campanas de plomo',
  'Bajo el mismo rayo',
  'Marea de clavos',
  'Invierno en la fábrica',
  'Dientes de sierra',
  'El último tranvía',
  'Ruido blanco, luna negra',
  'Cicatriz',
  'Polvo de amplificador',
  'Vuelve la tormenta',
  'Hasta que amanezca',
];

const STATUS_NOTES = {
  es: { scheduled: '', postponed: ' (aplazado, sin nueva fecha)', cancelled: ' (cancelado)' },
  en: { scheduled: '', postponed: ' (postponed, no new date)', cancelled: ' (cancelled)' },
};

const DATE_LOCALES = { es: 'es', en: 'en-GB' };

const getGenreName = (band, language) => GENRE_NAMES[band.genres[0]][language].toLowerCase();

const formatEventLines = (events, language) =>
  events
    .map(({ name, start, venue, city, status }) => {
      const [, localDate] = start.split(' ');
      const dateOptions = { day: 'numeric', month: 'long', timeZone: 'UTC' };
      const date = new Date(localDate).toLocaleDateString(DATE_LOCALES[language], dateOptions);
      return `• ${name}: ${date}, ${venue}, ${city}${STATUS_NOTES[language][status]}`;
    })
    .join('\n');

const TEXTS_BY_LANGUAGE = {
  es: {
    refusal: 'Con eso no puedo ayudarte. Pregúntame por bandas, discos o conciertos.',
    noEvents: 'No veo ninguna fecha en la agenda. Marca tus bandas favoritas y te avisaremos.',
    formatEvents: (events) => `Esto es lo próximo en la agenda:\n${formatEventLines(events, 'es')}`,
    formatSuggestion: ([first, second]) =>
      `Empieza por ${first.name}: ${getGenreName(first, 'es')} hecho en ${first.city} desde ${first.formedYear}. Si te quedas con ganas, sigue con ${second.name}.`,
    formatReasons: (band) => [
      `Su ${getGenreName(band, 'es')} es lo más cercano a lo que ya escuchas.`,
      `Llevan desde ${band.formedYear} afilando riffs en ${band.city}.`,
      `Puro ${getGenreName(band, 'es')} con estribillos para dejarse la voz.`,
      `El secreto mejor guardado de ${band.city}, sobre todo en directo.`,
      `Una buena puerta de entrada al ${getGenreName(band, 'es')}.`,
    ],
    setlistTitles: {
      classic: 'Noche perfecta',
      deepCuts: 'Solo para fieles',
      mixed: 'Himnos y rarezas',
    },
  },
  en: {
    refusal: 'I can’t help with that. Ask me about bands, albums or concerts.',
    noEvents: 'There are no dates in the agenda. Favourite your bands and we’ll let you know.',
    formatEvents: (events) => `Next in the agenda:\n${formatEventLines(events, 'en')}`,
    formatSuggestion: ([first, second]) =>
      `Start with ${first.name}: ${getGenreName(first, 'en')} made in ${first.city} since ${first.formedYear}. If you want more, go on to ${second.name}.`,
    formatReasons: (band) => [
      `Their ${getGenreName(band, 'en')} is the closest to what you already play.`,
      `They have been sharpening riffs in ${band.city} since ${band.formedYear}.`,
      `Pure ${getGenreName(band, 'en')} with choruses to lose your voice to.`,
      `The best-kept secret in ${band.city}, especially live.`,
      `A good way into ${getGenreName(band, 'en')}.`,
    ],
    setlistTitles: {
      classic: 'Perfect night',
      deepCuts: 'For the faithful',
      mixed: 'Anthems and rarities',
    },
  },
};

module.exports = { SONG_TITLES, TEXTS_BY_LANGUAGE };
