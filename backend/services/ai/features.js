/**
 * The AI features, by the `kind` of their request. Each has:
 * - `instructions` for the system message, and the `outputSchema` of the model's JSON;
 * - `buildPrompt(input, caller)`: `{ messages }`, with whatever the next steps need;
 * - `buildAnswer(output, prompt)`: the fields of the response;
 * - `formatAnswer(answer)`: the plain text of a report;
 * - `findResponse(userId, id)` and `buildDocuments(response)`: its storage.
 */
const AI_FEATURES = {
  chat: require('./assistant'),
  recommendations: require('./recommender'),
  setlist: require('./setlistGenerator'),
};

module.exports = { AI_FEATURES };
