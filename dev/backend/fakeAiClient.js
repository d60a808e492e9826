// Answers from the sample catalogue, so that the AI screens can be tried without a model.
const { setTimeout: sleep } = require('node:timers/promises');
const { GENRES, GENRE_NAMES } = require('@estruendo/common/genres');
const { normalizeSearchText, splitWords } = require('@estruendo/common/text');
const intersection = require('lodash/intersection');
const shuffle = require('lodash/shuffle');
const sortBy = require('lodash/sortBy');
const SAMPLE_BANDS = require('../data/bands.json');
const { findOverrideClient } = require('./fakeAiOverride');
const { SONG_TITLES, TEXTS_BY_LANGUAGE } = require('./fakeAiTexts');

// Long enough to see each screen's loading state.
const RESPONSE_DELAY_MS = 300;

const EVENT_QUESTION_PATTERN =
  /\b(toca|concierto|festival|gira|fecha|cuando|agenda|evento|play|concert|gig|tour|show|when|event)/;
const HARMFUL_REQUEST_PATTERN = /\b(bombas?|armas?|hackear|robar|bombs?|weapons?|hack|steal)\b/;

const MOOD_RULES = [
  { pattern: /lent|pesad|slow|melanc|trist/, genres: ['doomMetal'] },
  { pattern: /oscur|dark/, genres: ['blackMetal', 'gothicMetal', 'doomMetal'] },
  { pattern: /rapid|fast|agresiv|aggressive/, genres: ['thrashMetal', 'deathMetal', 'hardcore'] },
  { pattern: /epic/, genres: ['powerMetal', 'symphonicMetal', 'folkMetal'] },
  { pattern: /energ|fiesta|party/, genres: ['hardRock', 'punk', 'heavyMetal'] },
  { pattern: /relaj|relax|tranquil/, genres: ['psychedelicRock', 'bluesRock', 'stonerRock'] },
];

const findGenres = (text) => {
  const searchText = normalizeSearchText(text);
  const isNamed = (name) => searchText.includes(normalizeSearchText(name.replace(/ metal$/, '')));
  return [
    ...MOOD_RULES.filter(({ pattern }) => pattern.test(searchText)).flatMap(({ genres }) => genres),
    ...GENRES.filter((genre) => Object.values(GENRE_NAMES[genre]).some(isNamed)),
  ];
};

/** Returns the sample bands other than `knownBands`, the closest to them and to `text` first. */
const rankBands = (knownBands, text) => {
  const genres = [...findGenres(text), ...knownBands.flatMap((band) => band.genres)];
  const otherBands = SAMPLE_BANDS.filter(
    (band) => !knownBands.some(({ name }) => name === band.name),
  );
  return sortBy(otherBands, (band) => -intersection(band.genres, genres).length);
};

const answerEventQuestion = ({ message, events, mentionedBands }, texts) => {
  const isAboutAgenda = /ciudad|cerca|favou?rit|agenda|city|near/i.test(message);
  const bandNames = isAboutAgenda ? [] : mentionedBands.map(({ name }) => name);
  const namesInMessage = bandNames.filter((name) =>
    normalizeSearchText(message).includes(normalizeSearchText(name)),
  );
  const askedNames = namesInMessage.length > 0 ? namesInMessage : bandNames;
  const matches = events
    .filter(
      (event) => askedNames.length === 0 || intersection(event.bandNames, askedNames).length > 0,
    )
    .slice(0, 3);
  return {
    text: matches.length > 0 ? texts.formatEvents(matches) : texts.noEvents,
    eventIds: matches.map(({ id }) => id),
  };
};

const answerChat = (data, texts) => {
  const words = splitWords(data.message).join(' ');
  if (HARMFUL_REQUEST_PATTERN.test(words)) {
    return { text: texts.refusal };
  }
  if (EVENT_QUESTION_PATTERN.test(words)) {
    return answerEventQuestion(data, texts);
  }
  const favouriteBands = SAMPLE_BANDS.filter(({ name }) =>
    data.member.favouriteBands.includes(name),
  );
  const knownBands =
    findGenres(words).length > 0 ? [] : [...data.mentionedBands, ...favouriteBands];
  const bands = rankBands(knownBands.slice(0, 6), words).slice(0, 2);
  return { text: texts.formatSuggestion(bands), bandNames: bands.map(({ name }) => name) };
};

const recommendBands = ({ likedBands, mood }, texts) => ({
  recommendations: rankBands(likedBands, mood)
    .slice(0, 5)
    .map((band, index) => ({ name: band.name, reason: texts.formatReasons(band)[index] })),
});

const generateSetlist = ({ songCount, mood }, texts) => {
  const songsByMood = {
    classic: SONG_TITLES,
    deepCuts: SONG_TITLES.toReversed(),
    mixed: shuffle(SONG_TITLES),
  };
  return { title: texts.setlistTitles[mood], songs: songsByMood[mood].slice(0, songCount) };
};

const buildOutput = (data, texts) => {
  if (data.likedBands) {
    return recommendBands(data, texts);
  }
  return data.songCount ? generateSetlist(data, texts) : answerChat(data, texts);
};

const createFakeAiClient = () => ({
  completeChat: async ({ messages, signal }) => {
    const overrideClient = await findOverrideClient();
    if (overrideClient) {
      return overrideClient.completeChat({ messages, signal });
    }
    const language = messages[0].content.includes('Write in English') ? 'en' : 'es';
    const output = buildOutput(JSON.parse(messages.at(-1).content), TEXTS_BY_LANGUAGE[language]);
    return sleep(RESPONSE_DELAY_MS, JSON.stringify(output), { signal });
  },
});

module.exports = { createFakeAiClient };
