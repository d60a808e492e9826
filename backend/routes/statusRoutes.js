const { emptyInputSchema } = require('@estruendo/common/schemas/fields');

// An offline app calls this, which reads nothing, to learn that the backend is reachable again.
const getStatus = (request, response) => {
  response.json({ status: 'ok' });
};

module.exports = [
  { name: 'getStatus', access: 'guest', schema: emptyInputSchema, controller: getStatus },
];
