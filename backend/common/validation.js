const Ajv = require('ajv');
const addFormats = require('ajv-formats');
const addTransformKeyword = require('ajv-keywords/dist/keywords/transform');
const { capitalizeCityName } = require('./cityNames');
const { parseUploadedImageId } = require('./imageUrls');
const { normalizeSearchText } = require('./text');

const WEB_URL_PATTERN = /^https?:\/\/[^\s/?#@]+(?:[/?#]\S*)?$/i;

// Firestore refuses a query value over 1,500 bytes, and normalizing can turn 1 character into 15.
const MAX_NAME_KEY_LENGTH = 400;

const hasKeyLength = ({ length }) => length > 0 && length <= MAX_NAME_KEY_LENGTH;

const isName = (value) => hasKeyLength(value) && hasKeyLength(normalizeSearchText(value));

// Date cannot parse a leap second, and the ISO string of the year 10000 would sort first.
const isInstant = (value) =>
  addFormats.get('date-time').validate(value) && new Date(value).getUTCFullYear() <= 9999;

// Each format's name is also the code of its field error.
const FORMATS = {
  date: addFormats.get('date'),
  email: addFormats.get('email'),
  instant: isInstant,
  name: isName,
  webUrl: WEB_URL_PATTERN,
  imageUrl: (value) => WEB_URL_PATTERN.test(value) || parseUploadedImageId(value) !== null,
};

const CODE_BY_KEYWORD = {
  required: 'required',
  additionalProperties: 'unknownField',
  minLength: 'tooShort',
  maxLength: 'tooLong',
  minimum: 'tooSmall',
  maximum: 'tooLarge',
  minItems: 'tooFew',
  maxItems: 'tooMany',
  uniqueItems: 'repeated',
};

const CAPITALIZE_CITY_KEYWORD = {
  keyword: 'capitalizeCity',
  type: 'string',
  schema: false,
  modifying: true,
  validate: (name, { parentData, parentDataProperty }) => {
    parentData[parentDataProperty] = capitalizeCityName(name);
    return true;
  },
};

const createAjv = (options) =>
  addTransformKeyword(
    new Ajv({
      allErrors: true,
      useDefaults: true,
      verbose: true,
      validateSchema: false,
      formats: FORMATS,
      keywords: [CAPITALIZE_CITY_KEYWORD],
      ...options,
    }),
  );

const bodyAjv = createAjv();
const queryAjv = createAjv({ coerceTypes: true });

const getFieldPath = ({ instancePath, params }) =>
  [...instancePath.split('/'), params.missingProperty ?? params.additionalProperty]
    .filter(Boolean)
    .join('.') || 'input';

const toFieldError = ({ keyword, params, data, message }) => {
  if (data === '' || data === null) {
    return { code: 'required', message: 'must not be empty' };
  }
  const code = params.format ?? CODE_BY_KEYWORD[keyword] ?? 'invalid';
  return { code, message, ...(params.limit !== undefined && { limit: params.limit }) };
};

const validateWith = (ajv, schema, input) => {
  const validate = ajv.compile(schema);
  if (validate(input)) {
    return null;
  }
  // Reversed, so that the first error of each field is the one that remains.
  const errors = [...validate.errors].reverse();
  return Object.fromEntries(errors.map((error) => [getFieldPath(error), toFieldError(error)]));
};

/**
 * Trims and completes `input` in place. Returns null if it matches `schema`, otherwise
 * `{ [fieldPath]: { code, message, limit? } }`, where a path looks like `songs.3`.
 */
const findFieldErrors = (schema, input) => validateWith(bodyAjv, schema, input);

/** As `findFieldErrors`, and converts query strings to the schema's numbers and booleans. */
const findQueryFieldErrors = (schema, query) => validateWith(queryAjv, schema, query);

module.exports = { findFieldErrors, findQueryFieldErrors };
