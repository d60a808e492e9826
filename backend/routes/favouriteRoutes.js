const { toggleFavouriteSchema } = require('@estruendo/common/schemas/favourite');
const { emptyInputSchema } = require('@estruendo/common/schemas/fields');
const { listFavourites, toggleFavourite } = require('../controllers/favouriteController');

module.exports = [
  {
    name: 'toggleFavourite',
    access: 'member',
    schema: toggleFavouriteSchema,
    readOnlyFields: ['newAchievements'],
    controller: toggleFavourite,
  },
  {
    name: 'listFavourites',
    access: 'member',
    schema: emptyInputSchema,
    controller: listFavourites,
  },
];
