import { buildCountrySortKey, getCountryName } from '@estruendo/common/countries';
import { GENRES, GENRE_NAMES } from '@estruendo/common/genres';
import { compareStrings } from '@estruendo/common/text';
import i18n from '../locales';

/** Joins the parts of a detail line, leaving out the absent ones. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

export const formatCountry = (country) => getCountryName(country, i18n.language);

/** Orders two records by `country`, as `listBands` does. */
export const compareCountries = (first, second) =>
  compareStrings(
    buildCountrySortKey(first.country, 'es'),
    buildCountrySortKey(second.country, 'es'),
  );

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

// Blogs also tag posts with a year, which would read as a second date.
export const getMainCategory = (categories) => categories.find((category) => /\D/.test(category));
