/** An expected failure. `code` selects the user's message, `errors.<code>`. */
export class AppError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}
