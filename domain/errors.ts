export type ErrorCode =
  | 'unexpected'
  | 'invalidInput'
  | 'accessDenied'
  | 'databaseOpenFailed'
  | 'databaseTooNew'
  | 'databaseFailed'
  | 'diskFull'
  | 'secureStoreFailed'
  | 'fileWriteFailed'
  | 'shareFailed'
  | 'printFailed'
  | 'cameraFailed'
  | 'setupCompleted'
  | 'invalidCredentials'
  | 'signInLocked'
  | 'userDeactivated'
  | 'userNotFound'
  | 'userHasSessions'
  | 'lastActiveAdmin'
  | 'siteNotFound'
  | 'siteHasSessions'
  | 'siteHasActiveSessions'
  | 'lastOpenSite'
  | 'siteArchived'
  | 'duplicatePlate'
  | 'sessionNotFound'
  | 'sessionActive'
  | 'sessionCompleted'
  | 'sessionVoided'
  | 'fileReadFailed'
  | 'fileTooLarge'
  | 'notABackup'
  | 'backupMalformed'
  | 'backupTruncated'
  | 'backupVersionUnsupported'
  | 'backupSectionMissing'
  | 'backupFieldInvalid'
  | 'backupDuplicate'
  | 'backupReferenceMissing'
  | 'backupWithoutAdmin'
  | 'missingCsvHeader'
  | 'duplicateCsvColumn'
  | 'malformedCsv'
  | 'ambiguousDateOrder'
  | 'noValidRows';

export type ErrorDetails = Record<string, string | number>;

/** The plain form of an AppError, which Redux can hold. */
export interface SerializedAppError {
  code: ErrorCode;
  message: string;
  details: ErrorDetails;
}

/** A failure that a user can meet. `message` is technical; constants/errorMessages.ts holds the on-screen text. */
export class AppError extends Error implements SerializedAppError {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

function isAppError(error: unknown): error is SerializedAppError {
  return typeof error === 'object' && error !== null && 'code' in error && 'details' in error;
}

// SQLite, Android and iOS each report a full disk only through their message text.
const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;

/** Keeps the code of an AppError, and gives any other error `defaultCode`. */
export function toAppError(error: unknown, defaultCode: ErrorCode = 'unexpected'): AppError {
  if (error instanceof AppError) return error;
  if (isAppError(error)) return new AppError(error.code, error.message, error.details);
  const message = String(error);
  return new AppError(DISK_FULL_PATTERN.test(message) ? 'diskFull' : defaultCode, message);
}

export function serializeError(error: unknown): SerializedAppError {
  const { code, message, details } = toAppError(error);
  return { code, message, details };
}

/** Runs `operation`, and rethrows its failure as an AppError. */
export async function runWithErrorCode<Result>(
  defaultCode: ErrorCode,
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw toAppError(error, defaultCode);
  }
}
