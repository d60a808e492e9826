import { getCountryName } from '@estruendo/common/countries';
import { GENRES, GENRE_NAMES } from '@estruendo/common/genres';
import i18n from '../locales';

/** Joins the parts of a detail line, leaving out the absent ones. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

export const formatCountry = (country) => getCountryName(country, i18n.language);

// A newer backend may send a genre that this version does not know.
export const formatGenre = (genre) =>
  GENRE_NAMES[genre]?.[i18n.language] ?? i18n.t('bands.otherGenre');

export const formatGenres = (genres) =>
  genres
    .map(formatGenre)
    .map((name, index) => (index === 0 ? name : name.toLowerCase()))
    .join(', ');

export const formatLocation = ({ city, country }) => `${city}, ${formatCountry(country)}`;

export const getGenreOptions = () =>
  GENRES.map((genre) => ({ value: genre, title: formatGenre(genre) }));
