import { BACKUP_FORMAT_VERSION } from '@/domain/backup/format';
import { type ErrorCode, type ErrorDetails, toAppError } from '@/domain/errors';

interface ErrorText {
  title: string;
  message: string;
}

const ERROR_TEXTS: Record<ErrorCode, ErrorText | ((details: ErrorDetails) => ErrorText)> = {
  unexpected: { title: 'Something went wrong', message: 'Please try again.' },
  invalidInput: ({ text }) => ({ title: 'Check what you typed', message: `${text}.` }),
  accessDenied: { title: 'Not allowed', message: 'Ask an admin to do this for you.' },
  databaseOpenFailed: {
    title: 'Could not open your records',
    message: 'Nothing was deleted. Try again, or restart the phone.',
  },
  databaseTooNew: { title: 'Update Palang', message: 'A newer version saved these records. Install it to open them.' },
  databaseFailed: { title: 'Could not access records', message: 'Nothing was changed. Try again.' },
  diskFull: { title: 'Storage is full', message: 'Nothing was changed. Free some space, then try again.' },
  secureStoreFailed: { title: 'Could not update who is signed in', message: 'Try again, or restart the phone.' },
  fileWriteFailed: { title: 'Could not write the file', message: 'Your records are unchanged. Please try again.' },
  shareFailed: { title: 'Could not share', message: 'Nothing was sent. Please try again.' },
  printFailed: { title: 'Could not print', message: 'Check the printer, then try again.' },
  cameraFailed: { title: 'Camera did not start', message: 'Close other apps that use it. Search works without it.' },
  setupCompleted: { title: 'Palang is already set up', message: 'Restart the app and sign in.' },
  invalidCredentials: { title: 'Wrong username or password', message: 'Check both and try again.' },
  signInLocked: { title: 'Too many attempts', message: 'Try again in a minute.' },
  userDeactivated: { title: 'This account is deactivated', message: 'An admin can turn it back on.' },
  userNotFound: { title: 'User not found', message: 'The account may have been deleted.' },
  userHasSessions: {
    title: 'Cannot delete this user',
    message: 'This account has tickets on record, so it can be deactivated but not deleted.',
  },
  lastActiveAdmin: {
    title: 'Palang needs an admin',
    message: 'This is the only active admin. Add another before you change its role, deactivate it or delete it.',
  },
  siteHasSessions: {
    title: 'Cannot delete this site',
    message: 'This site has tickets on record, so it can be archived but not deleted.',
  },
  siteHasActiveSessions: {
    title: 'Cannot archive this site',
    message: 'Vehicles are still parked here. It can be archived once they have left.',
  },
  lastOpenSite: {
    title: 'Palang needs an open site',
    message: 'This is the only open site, so it cannot be archived or deleted.',
  },
  siteNotFound: { title: 'Site not found', message: 'It may have been deleted.' },
  siteArchived: { title: 'This site is archived', message: 'An admin can reopen it.' },
  duplicatePlate: { title: 'Already parked', message: 'This plate has not left yet.' },
  sessionNotFound: { title: 'Ticket not found', message: 'Search for the plate instead.' },
  sessionActive: { title: 'Still parked', message: 'The receipt is ready after checkout.' },
  sessionCompleted: { title: 'Already exited', message: 'This ticket has been checked out.' },
  sessionVoided: { title: 'Ticket voided', message: 'An admin cancelled this entry.' },
  fileReadFailed: { title: 'Could not read the file', message: 'Copy it to this phone, then choose it again.' },
  fileTooLarge: ({ limit }) => ({ title: 'This file is too large', message: `The limit is ${limit}.` }),
  notABackup: { title: 'This is not a Palang backup', message: 'Choose the .json file as Palang saved it.' },
  backupMalformed: { title: 'This backup is damaged', message: 'It is not valid JSON. Try another copy.' },
  backupTruncated: { title: 'This backup is cut off', message: 'Its end is missing. Copy it to this phone again.' },
  backupVersionUnsupported: ({ version }) => ({
    title: 'This backup has another format',
    message: `Its formatVersion is ${version}, and this version of Palang reads ${BACKUP_FORMAT_VERSION}.`,
  }),
  backupSectionMissing: ({ section }) => ({ title: 'This backup is incomplete', message: `It has no ${section}.` }),
  backupFieldInvalid: ({ path }) => ({
    title: 'This backup is damaged',
    message: `The value of ${path} is not valid.`,
  }),
  backupDuplicate: ({ name }) => ({ title: 'This backup is damaged', message: `It holds the same ${name} twice.` }),
  backupReferenceMissing: ({ name }) => ({
    title: 'This backup is incomplete',
    message: `It refers to a ${name} that it does not hold.`,
  }),
  backupWithoutAdmin: {
    title: 'This backup has no active admin',
    message: 'Nobody could manage the app after restoring it.',
  },
  missingCsvHeader: {
    title: 'No list of vehicles found',
    message: 'Choose a CSV (UTF-8) file with the columns plate, vehicleType and entryAt.',
  },
  duplicateCsvColumn: ({ name }) => ({
    title: `Two columns are called ${name}`,
    message: 'Remove or rename one, then try again.',
  }),
  malformedCsv: ({ rowNumber }) => ({
    title: `Row ${rowNumber} has a stray quotation mark`,
    message: 'Remove it, then try again.',
  }),
  ambiguousDateOrder: ({ example }) => ({
    title: `Which date is ${example}?`,
    message: 'The file does not show whether the day or the month comes first.',
  }),
  noValidRows: { title: 'No vehicles were added', message: 'The file has no row that can be imported.' },
};

export function getErrorCodeText(code: ErrorCode, details: ErrorDetails = {}): ErrorText {
  const text = ERROR_TEXTS[code];
  return typeof text === 'function' ? text(details) : text;
}

export function getErrorText(error: unknown): ErrorText {
  const { code, details } = toAppError(error);
  return getErrorCodeText(code, details);
}
