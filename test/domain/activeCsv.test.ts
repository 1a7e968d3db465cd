import { parseActiveCsv } from '@/domain/activeCsv';

const now = new Date('2027-01-14T03:00:00.000Z');
const HEADER = 'ticketCode,plate,vehicleType,entryAt';
const EXPECTED_ROW = {
  ticketCode: 'K7M4TX92',
  plate: 'B 1234 XY',
  vehicleType: 'motorcycle',
  entryAt: '2027-01-14T00:32:00.000Z',
};

function parseTimes(times, dateOrder = undefined) {
  const text = [HEADER, ...times.map((time, index) => `,B ${index} A,car,"${time}"`)].join('\n');
  const { rows, skippedRows } = parseActiveCsv(text, { now, dateOrder });
  return [...rows.map(({ entryAt }) => entryAt), ...skippedRows.map(({ reason }) => reason)];
}

const matchErrorCode = (code) => expect.objectContaining({ code });

it.each([
  ['as exported', `${HEADER}\nK7M4TX92,B 1234 XY,motorcycle,2027-01-14T00:32:00.000Z\n`, 2],
  [
    'from an Indonesian spreadsheet',
    '\uFEFFticketCode;plate;vehicleType;entryAt\r\nK7M4TX92;B 1234 XY;Motor;14/01/2027 07.32\r\n;;;\r\n',
    2,
  ],
  ['from a US spreadsheet', `${HEADER}\nK7M4TX92,B 1234 XY,Motorcycle,1/14/2027 7:32 AM`, 2],
  [
    'with tabs and other headers',
    'ENTRY_AT\tVehicle Type\t Plate \tticket code\r2027-01-14 07:32\tSepeda  Motor\tb 1234 xy\tk7m4tx92',
    2,
  ],
  [
    'with a sep= line',
    'sep=;\nticketCode;plate;vehicleType;entryAt\r\nK7M4TX92;B 1234 XY;motorbike;2027-01-14 07:32',
    2,
  ],
  [
    'with title rows and extra columns',
    `Parked; North Gate\n\nNo,${HEADER},Note\n\n1,K7M4TX92,B 1234 XY,MOTOR,14 Jan 2027 07:32,"red,\nlarge"`,
    5,
  ],
])('reads a file %s', (_title, text, rowNumber) => {
  expect(parseActiveCsv(text, { now })).toEqual({ rows: [{ ...EXPECTED_ROW, rowNumber }], skippedRows: [] });
});

it('reads a file without a ticketCode column', () => {
  expect(parseActiveCsv('Plate;Vehicle Type;Entry At\nB 1 A;Mobil;2027-01-14 07:32', { now }).rows).toMatchObject([
    { ticketCode: null, vehicleType: 'car' },
  ]);
});

it('ignores a row that has text only in an extra column', () => {
  expect(parseActiveCsv('No,plate,vehicleType,entryAt\n1,,,', { now })).toEqual({ rows: [], skippedRows: [] });
});

it('skips each bad row with its number and cause', () => {
  const rowsWithReasons = [
    [',B1234XY,motorcycle,2027-01-14 08:00', 'repeatedPlate'],
    [',B 77-AB,car,2027-01-14 08:00', 'invalidPlate'],
    [',D 12 A,truck,2027-01-14 08:00', 'invalidVehicleType'],
    [',D 13 A,car,2027-01-15 08:00', 'futureTime'],
    [',D 14 A,car,2026-02-30 08:00', 'invalidTime'],
    [',D 15 A,car', 'missingTime'],
    ['1.2E+07,D 16 A,car,2027-01-14 08:00', 'invalidTicketCode'],
    ['K7M4TX92,D 17 A,car,2027-01-14 08:00', 'repeatedTicketCode'],
  ];
  const text = [HEADER, 'K7M4TX92,B 1234 XY,car,2027-01-14 08:00', ...rowsWithReasons.map(([row]) => row)].join('\n');

  expect(parseActiveCsv(text, { now }).skippedRows).toMatchObject(
    rowsWithReasons.map(([, reason], index) => ({ rowNumber: index + 3, reason })),
  );
});

it.each([
  ['missingCsvHeader', 'date,income\n2027-01-14,846000'],
  ['duplicateCsvColumn', `${HEADER},Plate`],
  ['malformedCsv', `${HEADER},Note\n,B 1 A,car,2027-01-14 08:00,"red\n,B 2 A,car,2027-01-14 08:00,`],
  ['fileTooLarge', HEADER + '\nx'.repeat(20_001)],
])('refuses a file with %s', (code, text) => {
  expect(() => parseActiveCsv(text, { now })).toThrow(matchErrorCode(code));
});

it('accepts exactly 20,000 rows', () => {
  expect(parseActiveCsv(HEADER + '\nx'.repeat(20_000), { now }).skippedRows).toHaveLength(20_000);
});

describe('entryAt', () => {
  it.each([
    '2027-01-14T07:32',
    '2027-01-14T08:32:00+08:00',
    '2027-01-13 19:32:00 -0500',
    '20270114T003200Z',
    '2027/01/14 7:32:00',
    '14-01-2027 07:32',
    '14.01.2027 07.32.00',
    '14/1/27 7.32',
    '1/14/27, 7:32\u202FAM',
    '14-Jan-27 07:32',
    'January 14, 2027 at 7:32 a.m.',
    'Kamis, 14 Januari 2027 pukul 07.32',
    '14/01/2027 08.32 WITA',
    'Thu Jan 14 2027 08:32:00 GMT+0800',
  ])('reads %s', (text) => {
    expect(parseTimes([text])).toEqual(['2027-01-14T00:32:00.000Z']);
  });

  it.each([
    ['17 Agu 2026 12:05 AM', '2026-08-16T17:05:00.000Z'],
    ['2 Mei 2026 12:05 PM', '2026-05-02T05:05:00.000Z'],
    ['01/01/2027 11:05 PM', '2027-01-01T16:05:00.000Z'],
  ])('reads %s as %s', (text, expectedTime) => {
    expect(parseTimes([text])).toEqual([expectedTime]);
  });

  it('reads a PM that follows a long run of spaces', () => {
    expect(parseTimes([`${'2027-01-13 07:32'.padEnd(100)}PM`])).toEqual(['2027-01-13T12:32:00.000Z']);
  });

  it.each([
    '2027-01-14',
    '14.01.2027',
    '07:32',
    '46401.31',
    '2027-01-13 25:00',
    '2027-01-13 13:00 PM',
    '13/13/2026 07:00',
    '1 Foo 2027 07:00',
    '0027-01-14 07:00',
    '27-01-13 07:00',
    '2027-01-13 07:00 EST',
    '2027-01-13T07:00+70:00',
    '2027-01-13 07:00 WIB+01',
  ])('skips %s', (text) => {
    expect(parseTimes([text])).toEqual(['invalidTime']);
  });

  it.each([
    ['13/12/2026 07:00', '2026-12-11T00:32:00.000Z'],
    ['12/13/2026 07:00', '2026-11-12T00:32:00.000Z'],
  ])('takes the date order from a later row with %s', (otherText, expectedTime) => {
    expect(parseTimes(['11/12/2026 07:32', otherText])[0]).toBe(expectedTime);
  });

  it.each([[[]], [['13/12/2026 07:00', '12/13/2026 07:00']], [['2026-12-25 07:00', '45/12/2026 07:00']]])(
    'asks for the date order beside %j',
    (otherTexts) => {
      expect(() => parseTimes(['11/12/2026 07:32', ...otherTexts])).toThrow(matchErrorCode('ambiguousDateOrder'));
    },
  );

  it('applies the chosen dateOrder', () => {
    expect(parseTimes(['11/12/2026 07:32'], 'monthFirst')).toEqual(['2026-11-12T00:32:00.000Z']);
  });
});
