const { ANNOUNCED_STATUSES } = require('@estruendo/common/events');
const {
  buildObjectSchema,
  emptyInputSchema,
  idInputSchema,
  idSchema,
  searchPageInputSchema,
} = require('@estruendo/common/schemas/fields');
const { BULK_WRITE_TIMEOUT_MS } = require('../config/timeouts');
const {
  createDeleteController,
  createGetController,
  createListController,
  createSaveController,
  getEditorDashboard,
} = require('../controllers/editorController');
const { listAllEvents } = require('../models/eventModel');
const { listQuotes } = require('../models/quoteModel');
const { listReleaseAlerts } = require('../models/releaseAlertModel');
const { listTriviaQuestions } = require('../models/triviaQuestionModel');
const { bandType } = require('../services/editor/bandType');
const { eventType } = require('../services/editor/eventType');
const { quoteType } = require('../services/editor/quoteType');
const { releaseAlertType } = require('../services/editor/releaseAlertType');
const { triviaQuestionType } = require('../services/editor/triviaQuestionType');
const { videoType } = require('../services/editor/videoType');

// A record can be sent back as it was read: an event with its lineup, or a band with its events.
const MAX_RECORD_BYTES = 2 * 1024 * 1024;

const RECORD_TYPES = {
  band: bandType,
  event: eventType,
  video: videoType,
  triviaQuestion: triviaQuestionType,
  quote: quoteType,
  releaseAlert: releaseAlertType,
};

/** `responseFields` are the other fields that read operations return with the record. */
const buildWriteRoutes = (recordType, responseFields = []) => [
  {
    name: `save${recordType.name}`,
    access: 'editor',
    schema: recordType.schema,
    readOnlyFields: [...recordType.derivedFields, ...responseFields],
    maxBodyBytes: MAX_RECORD_BYTES,
    controller: createSaveController(recordType),
  },
  {
    name: `delete${recordType.name}`,
    access: 'editor',
    schema: idInputSchema,
    controller: createDeleteController(recordType),
  },
];

const buildListRoute = (name, listRecords, filterSchemas) => ({
  name,
  access: 'editor',
  schema: buildObjectSchema({ ...searchPageInputSchema.properties, ...filterSchemas }),
  controller: createListController(listRecords),
});

module.exports = [
  // A band's change is also written to each of its events.
  ...buildWriteRoutes(bandType, ['events', 'videos', 'news', 'releases']).map((route) => ({
    ...route,
    timeoutMs: BULK_WRITE_TIMEOUT_MS,
  })),
  ...buildWriteRoutes(eventType, ['announcedStatus']),
  ...buildWriteRoutes(videoType),
  ...buildWriteRoutes(triviaQuestionType),
  ...buildWriteRoutes(quoteType),
  ...buildWriteRoutes(releaseAlertType),
  buildListRoute('listEditorEvents', listAllEvents, {
    status: { type: 'string', enum: ANNOUNCED_STATUSES },
  }),
  buildListRoute('listTriviaQuestions', listTriviaQuestions),
  buildListRoute('listQuotes', listQuotes),
  buildListRoute('listReleaseAlerts', listReleaseAlerts),
  {
    name: 'getEditorRecord',
    access: 'editor',
    schema: buildObjectSchema(
      { recordType: { type: 'string', enum: Object.keys(RECORD_TYPES) }, id: idSchema },
      ['recordType', 'id'],
    ),
    controller: createGetController(RECORD_TYPES),
  },
  {
    name: 'getEditorDashboard',
    access: 'editor',
    schema: emptyInputSchema,
    controller: getEditorDashboard,
  },
];
