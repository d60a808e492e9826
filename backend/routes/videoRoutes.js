const {
  buildObjectSchema,
  cursorSchema,
  idSchema,
  searchTextSchema,
} = require('@estruendo/common/schemas/fields');
const { listVideos } = require('../controllers/videoController');

const listVideosSchema = buildObjectSchema({
  cursor: cursorSchema,
  bandId: idSchema,
  searchText: searchTextSchema,
});

module.exports = [
  { name: 'listVideos', access: 'guest', schema: listVideosSchema, controller: listVideos },
];
