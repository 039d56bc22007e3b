import { read } from 'xlsx';

import { formatCsvRows } from '../../src/exports/csv';
import { parseServerAddress } from '../../src/session/serverAddress';
import {
  configureDates,
  getTaxYear,
  joinInstant,
  splitInstant,
} from '../../src/utils/dates';
import { formatRupees, parseRupees } from '../../src/utils/numbers';
import { getPeriodRange } from '../../src/utils/periods';
import { createRandom } from '../support/random';

const SAMPLE_COUNT = 500;

describe('amounts', () => {
  test.each([
    ['1,00,001', 1_00_001_00],
    ['100,001', 1_00_001_00],
    ['₹ 501.50', 501_50],
    ['Rs. 5,001/-', 5001_00],
    ['५०१', 501_00],
    ['1.1', 1_10],
    ['19.99', 19_99],
  ])('%j is %d paise', (text, expected) => {
    expect(parseRupees(text)).toBe(expected);
  });

  test.each(['', '501,50', '1.234', '-5', '1e3', '5 001', 'five'])(
    '%j is not an amount',
    text => {
      expect(parseRupees(text)).toBeNull();
    },
  );

  test('formatting agrees with the en-IN locale and parses back', () => {
    const getRandomInteger = createRandom(1);
    for (let index = 0; index < SAMPLE_COUNT; index += 1) {
      const paise = getRandomInteger(10 ** getRandomInteger(12));
      const minimumFractionDigits = paise % 100 ? 2 : 0;

      expect(formatRupees(paise)).toBe(
        `₹${(paise / 100).toLocaleString('en-IN', { minimumFractionDigits })}`,
      );
      expect(parseRupees(formatRupees(paise))).toBe(paise);
    }
  });
});

describe('dates', () => {
  beforeEach(() => configureDates({ timeZone: 'Asia/Kolkata' }));

  test('ten past midnight in India is the new day', () => {
    expect(splitInstant('2026-12-31T18:40:00Z')).toEqual({
      date: '2027-01-01',
      time: '00:10',
    });
  });

  test.each(['Asia/Kolkata', 'America/New_York', 'Australia/Lord_Howe'])(
    'a local time in %s survives a round trip',
    timeZone => {
      configureDates({ timeZone });
      const getRandomInteger = createRandom(2);
      for (let index = 0; index < SAMPLE_COUNT; index += 1) {
        const local = splitInstant(
          Date.UTC(2020, 0, 1) + getRandomInteger(10 * 365 * 24 * 60) * 60_000,
        );

        expect(splitInstant(joinInstant(local.date, local.time))).toEqual(
          local,
        );
      }
    },
  );

  test.each(['00:05', '12:05', '18:30'])(
    '%s is read correctly from a phone that forces a 12-hour clock',
    time => {
      const { DateTimeFormat } = Intl;
      jest
        .spyOn(Intl, 'DateTimeFormat')
        .mockImplementationOnce(
          (locale, options) =>
            new DateTimeFormat('en-IN', { ...options, hour12: true }),
        );
      configureDates({ timeZone: 'Asia/Kolkata' });
      Intl.DateTimeFormat.mockRestore();

      expect(splitInstant(`2027-01-10T${time}:00+05:30`).time).toBe(time);
    },
  );

  test('the tax year turns on 1 April', () => {
    expect([getTaxYear('2027-03-31'), getTaxYear('2027-04-01')]).toEqual([
      2026, 2027,
    ]);
  });

  test('last month ends on a leap day', () => {
    configureDates({ getNow: () => new Date('2028-03-31T12:00:00+05:30') });

    expect(getPeriodRange('lastMonth')).toEqual({
      dateFrom: '2028-02-01',
      dateTo: '2028-02-29',
    });
  });
});

test('another CSV reader gets random text back unchanged', () => {
  const getRandomInteger = createRandom(3);
  const alphabet = ['a', 'क', ',', '"', '\n', ';', ' ', '='];
  const createText = () =>
    `x${Array.from({ length: 8 }, () => alphabet[getRandomInteger(alphabet.length - 1)]).join('')}x`;
  const rows = Array.from({ length: SAMPLE_COUNT }, () => [
    createText(),
    createText(),
  ]);

  const sheet = read(`sep=,\r\n${formatCsvRows(rows)}`, {
    type: 'string',
    raw: true,
  }).Sheets.Sheet1;

  expect(
    rows.map((_, index) => [
      sheet[`A${index + 1}`].v,
      sheet[`B${index + 1}`].v,
    ]),
  ).toEqual(rows);
});

test.each([
  ['Nyas.Example.org', 'https://nyas.example.org'],
  [' https://example.org/nyas/ ', 'https://example.org/nyas'],
  ['ftp://example.org', null],
  ['', null],
])('server address %j is read as %j', (text, expected) => {
  expect(parseServerAddress(text)).toBe(expected);
});
