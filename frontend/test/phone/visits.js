import { wrapEmail } from '../../utils/lineBreaks';
import { answerEveryQuestion, completePersonalityTest } from '../support/gameSupport';
import { pressControl, typeText } from '../support/renderApp';

// A visit is `[screen name, link path, expected text, ...steps]`. A step is a function, or the
// label of a button to press.

const typeEmail = () => typeText('Correo electrónico', 'editor@example.com');
const typeSearchText = () => typeText('Buscar en Estruendo', 'yunque');
const typeQuestion = () => typeText('Pregunta sobre música', '¿Qué escucho hoy?');

export const requestSignInCode = async () => {
  await typeEmail();
  await pressControl('Enviarme un código');
};

export const GUEST_VISITS = [
  ['Profile', 'profile', 'Tu sitio en primera fila'],
  ['SignIn', 'sign-in', 'No te pierdas ni un concierto'],
  ['SignInCode', 'sign-in', wrapEmail('editor@example.com'), requestSignInCode],
];

export const EDITOR_VISITS = [
  ['NewsList', '', 'Crónica de la gira'],
  ['NewsDetail', 'news/cronica', 'Volveremos'],
  ['Search', 'search', 'Sin tregua', typeSearchText],
  ['Agenda', 'agenda', 'España', 'País'],
  ['EventDetail', 'events/gira-hierro', 'Sala Caldera'],
  ['Bands', 'bands', 'Yunque Negro'],
  ['BandDetail', 'bands/yunque-negro', 'Ceniza'],
  ['BandEvents', 'bands/yunque-negro/events', 'Gira Hierro y Ceniza'],
  ['Videos', 'videos', 'Sin tregua'],
  ['VideoPlayer', 'videos', 'Abrir en YouTube', /^Sin tregua/],
  ['Profile', 'profile', 'riff_norte'],
  ['EditProfile', 'profile/edit', 'Foto de perfil'],
  ['FavouriteBands', 'profile/bands', 'Yunque Negro'],
  ['FavouriteEvents', 'profile/events', 'Gira Hierro y Ceniza'],
  ['Inbox', 'inbox', '«Ceniza», de Yunque Negro'],
  ['Settings', 'settings', '¿Eliminar tu cuenta?', 'Eliminar mi cuenta'],
  ['Privacy', 'privacy', 'ayuda@example.com'],
  ['FunHub', 'fun', 'Mejor trivia'],
  ['Trivia', 'trivia/daily', 'Nacieron junto al Ebro.', 'Empezar', 'Zaragoza'],
  ['Trivia', 'trivia/daily', '10/10', 'Empezar', answerEveryQuestion],
  ['Battle', 'battle', '4 votos de la comunidad', 'Votar por Yunque Negro'],
  ['Quote', 'quote', 'Lobo de Mar'],
  ['PersonalityTest', 'tests/style', /1 de 8/],
  ['PersonalityTest', 'tests/style', 'Repetir', () => completePersonalityTest(0)],
  ['Assistant', 'assistant', 'Escucha a Yunque Negro.', typeQuestion, 'Enviar pregunta'],
  ['Recommender', 'recommender', 'Tu próxima obsesión'],
  ['Recommendations', 'recommender', 'Riffs veloces.', 'Descubrir bandas'],
  ['SetlistGenerator', 'setlists/new', 'Tus favoritas', 'Banda: Elegir'],
  ['Setlists', 'setlists', 'Noche perfecta'],
  ['SetlistEditor', 'setlists', 'Nueva canción', /^Noche perfecta/, 'Añadir canción'],
  ['EditorHome', 'editor', 'Anuncia la próxima fecha'],
  ['EditorList', 'editor/event', 'Gira Hierro y Ceniza'],
  ['EditorEvent', 'editor/events/gira-hierro', 'Editar evento'],
  ['EditorForm', 'editor/event/form', 'Detalles opcionales', 'Fecha: Elegir'],
  ['EditorForm', 'editor/band/form', 'Detalles opcionales'],
  ['EditorForm', 'editor/video/form', 'Vista previa'],
  ['EditorForm', 'editor/triviaQuestion/form', 'Dificultad'],
  ['EditorForm', 'editor/quote/form', 'Vista previa'],
  ['EditorForm', 'editor/releaseAlert/form', 'Fecha de salida'],
  ['AiReports', 'editor/reports', 'Nacieron en 1950.'],
  ['ImportTypes', 'editor/import', 'Toda una temporada de una vez'],
  ['Import', 'editor/import/event', 'Elegir archivo'],
];
