// Valid inputs of the save operations. The event, video and release alert refer to BAND_INPUT.

const BAND_INPUT = {
  id: 'yunque',
  name: 'Yunque Negro',
  country: 'ES',
  city: 'Madrid',
  genres: ['thrashMetal'],
};

const EVENT_INPUT = {
  id: 'gira',
  name: 'Gira Hierro y Ceniza',
  kind: 'concert',
  venue: 'Sala Caldera',
  city: 'Madrid',
  country: 'ES',
  startsAt: '2027-03-05T21:00',
  bandIds: ['yunque'],
};

const VIDEO_INPUT = { id: 'tregua', videoId: 'aaaaaaaaaaa', title: 'Sin tregua', bandId: 'yunque' };

const QUESTION_INPUT = {
  id: 'cuerdas',
  text: '¿Cuántas cuerdas tiene un bajo estándar?',
  options: ['Cuatro', 'Cinco', 'Seis', 'Siete'],
  correctIndex: 0,
  difficulty: 'easy',
};

const QUOTE_INPUT = {
  id: 'fase',
  text: 'No era una fase',
  attribution: 'Zarpazo',
  date: '2027-01-10',
};

const RELEASE_INPUT = {
  id: 'escoria',
  bandId: 'yunque',
  title: 'Escoria viva',
  releaseDate: '2027-03-05',
};

module.exports = {
  BAND_INPUT,
  EVENT_INPUT,
  VIDEO_INPUT,
  QUESTION_INPUT,
  QUOTE_INPUT,
  RELEASE_INPUT,
};
