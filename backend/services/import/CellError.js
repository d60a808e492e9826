/** A cell that cannot be read. The app translates `code` with `params`. */
class CellError extends Error {
  constructor(code, message, params = {}) {
    super(message);
    this.name = 'CellError';
    this.code = code;
    this.params = params;
  }
}

module.exports = { CellError };
