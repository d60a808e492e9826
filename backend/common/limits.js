// Limits that more than one feature applies. A field's own limits are in its schema.
module.exports = {
  PAGE_SIZE: 20,
  MAX_SEARCH_TEXT_LENGTH: 80,
  MAX_EVENT_DURATION_DAYS: 31,
  MAX_LINEUP_SIZE: 200,
};
