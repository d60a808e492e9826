const { idInputSchema, pageInputSchema } = require('@estruendo/common/schemas/fields');
const { setlistSchema } = require('@estruendo/common/schemas/setlist');
const { deleteSetlist, listSetlists, saveSetlist } = require('../controllers/setlistController');

module.exports = [
  {
    name: 'saveSetlist',
    access: 'member',
    schema: setlistSchema,
    // The last two let a response of generateAiResponse be saved as it is.
    readOnlyFields: [
      'userId',
      'createdAt',
      'updatedAt',
      'newAchievements',
      'kind',
      'remainingMessageCount',
    ],
    controller: saveSetlist,
  },
  { name: 'listSetlists', access: 'member', schema: pageInputSchema, controller: listSetlists },
  { name: 'deleteSetlist', access: 'member', schema: idInputSchema, controller: deleteSetlist },
];
