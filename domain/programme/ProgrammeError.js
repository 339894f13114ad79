/** A problem with a programme file or one of its rows. The app words it by `reason` and `details`. */
export class ProgrammeError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.name = 'ProgrammeError';
    this.reason = reason;
    this.details = details;
  }
}
