/**
 * A failure that the user can be told about. `reason` selects the text under `errors.<reason>`,
 * `values` are interpolated into it, and `message` is for logs.
 */
export class AppError extends Error {
  constructor(reason, message, { values = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.reason = reason;
    this.values = values;
  }
}
