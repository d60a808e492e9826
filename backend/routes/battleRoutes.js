const { MAX_EXCLUDED_PAIR_COUNT } = require('@estruendo/common/battle');
const { buildObjectSchema, idSchema } = require('@estruendo/common/schemas/fields');
const { getBattle, voteBattle } = require('../controllers/battleController');
const { hasAuthorization } = require('../middleware/requireAccess');

const PAIR_ID_PATTERN = '[\\w-]+:[\\w-]+';

const getBattleSchema = buildObjectSchema({
  bandId: idSchema,
  excludedPairIds: {
    type: 'string',
    pattern: `^${PAIR_ID_PATTERN}(,${PAIR_ID_PATTERN}){0,${MAX_EXCLUDED_PAIR_COUNT - 1}}$`,
  },
});

const voteBattleSchema = buildObjectSchema(
  { id: idSchema, bandAId: idSchema, bandBId: idSchema, winnerId: idSchema },
  ['id', 'bandAId', 'bandBId', 'winnerId'],
);

module.exports = [
  {
    name: 'getBattle',
    access: 'guest',
    requiresMember: hasAuthorization,
    schema: getBattleSchema,
    controller: getBattle,
  },
  {
    name: 'voteBattle',
    access: 'member',
    schema: voteBattleSchema,
    readOnlyFields: ['userId', 'date'],
    controller: voteBattle,
  },
];
