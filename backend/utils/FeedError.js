/** A feed that cannot be downloaded or parsed. The editor console translates `code`. */
class FeedError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'FeedError';
    this.code = code;
  }
}

module.exports = { FeedError };
