/** Each code has a message for users under `errors` in the locale files. */
export type ErrorCode =
  | 'timecodeFormat'
  | 'hoursOutOfRange'
  | 'minutesOutOfRange'
  | 'secondsOutOfRange'
  | 'framesOutOfRange'
  | 'droppedLabel'
  | 'nameEmpty'
  | 'nameTooLong'
  | 'noteTooLong'
  | 'projectNotFound'
  | 'sessionNotFound'
  | 'markerNotFound'
  | 'sessionFormatFixed'
  | 'rangeEndBeforeStart'
  | 'rangeAlreadyOpen'
  | 'diskFull'
  | 'storageFailed'
  | 'databaseUnavailable'
  | 'databaseTooNew';

/** Values that the message for users quotes, such as `value` and `limit`. */
export type ErrorDetails = Record<string, string | number>;

/** An expected failure. `message` is for developers; screens translate `code` and `details`. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}
