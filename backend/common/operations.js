/** Read operations are GET with query parameters; the others are POST with a JSON body. */
const isReadOperation = (operation) => /^(list|get|search|export)/.test(operation);

module.exports = { isReadOperation };
