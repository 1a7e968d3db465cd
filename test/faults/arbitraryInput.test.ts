import { readFileSync } from 'node:fs';
import { array, assert, constantFrom, json, jsonValue, nat, oneof, property, string, tuple } from 'fast-check';
import { parseActiveCsv } from '@/domain/activeCsv';
import { BackupReader } from '@/domain/backup/backupReader';
import { AppError } from '@/domain/errors';

const BACKUP_TEXT = readFileSync('test/fixtures/format-1/backup.json', 'utf8');
const CSV_TEXT =
  'ticketCode,plate,vehicleType,entryAt\nK7M4TX92,B 1234 XY,car,2027-01-07T00:32:00Z\n,D 1 A,motor,13/12/2026 07.32\n';

const texts = oneof(string(), string({ unit: 'binary' }));

/** Replaces an arbitrary span of `validText`, so that the input gets past the reader's first check. */
function createEditedTexts(validText) {
  return tuple(nat(validText.length), nat(20), texts).map(
    ([start, length, text]) => validText.slice(0, start) + text + validText.slice(start + length),
  );
}

function expectResultOrAppError(read) {
  let outcome;
  try {
    outcome = read();
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    outcome = error;
  }
  // A reader wraps its parser's errors, and must not hide a programming error that way.
  expect(String(outcome)).not.toMatch(/^undefined|Cannot read prop|is not a function|RangeError/);
}

it('returns a result or an AppError from the CSV reader', () => {
  const timeParts = constantFrom(
    '2027',
    '0',
    '01',
    '12',
    '31',
    '99',
    '/',
    '-',
    '.',
    ':',
    ' ',
    'T',
    'Z',
    '+07',
    'PM',
    'Mei',
    ' 07:32',
  );
  const timeRows = array(timeParts, { maxLength: 12 }).map((parts) => `${CSV_TEXT},F 1 A,car,${parts.join('')}`);

  assert(
    property(oneof(texts, createEditedTexts(CSV_TEXT), timeRows), (text) =>
      expectResultOrAppError(() => parseActiveCsv(text, { now: new Date('2027-01-08') })),
    ),
    { numRuns: 2_000 },
  );
});

it('returns a result or an AppError from the backup reader', () => {
  const replacedValues = tuple(nat(170), jsonValue()).map(([valueIndex, replacement]) => {
    let index = 0;
    return JSON.stringify(JSON.parse(BACKUP_TEXT), (_key, value) => (index++ === valueIndex ? replacement : value));
  });

  assert(
    property(oneof(texts, json(), createEditedTexts(BACKUP_TEXT), replacedValues), (text) =>
      expectResultOrAppError(() => {
        const reader = new BackupReader();
        reader.readChunk(new TextEncoder().encode(text));
        return reader.finishReading();
      }),
    ),
    { numRuns: 2_000 },
  );
});
