import { read } from 'xlsx';

import { formatCsvRows } from '../../src/exports/csv';
import { LedgerChangedError, writeExport } from '../../src/exports/writeExport';
import { createFakeFiles } from '../support/fakeAdapters';

const columns = [
  { title: 'Name', getValue: row => row.name },
  { title: 'Amount', getValue: row => ({ paise: row.amount }) },
];

async function exportFile(spec, files = createFakeFiles()) {
  const progress = { signal: new AbortController().signal, onProgress() {} };
  const writer = await writeExport(
    files,
    { fileName: 'test', format: 'csv', columns, ...spec },
    progress,
  );
  await writer.share();
  return files.shared[0].content;
}

test('a CSV file starts with the UTF-8 byte order mark', async () => {
  const content = await exportFile({ rows: [] });

  expect([...content.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each([
  ['=1+1', "'=1+1"],
  ['+919820000000', "'+919820000000"],
  ['-5', "'-5"],
  ['@home', "'@home"],
  ['\t=1', '"\'\t=1"'],
  ['\r=1', '"\'\r=1"'],
  ['Pune, "MH"\n411004', '"Pune, ""MH""\n411004"'],
  ['परीक्षण दाता', 'परीक्षण दाता'],
  [{ paise: 1_00_001_05 }, '100001.05'],
  [null, ''],
])('CSV writes %j as %j', (cell, expected) => {
  expect(formatCsvRows([[cell]])).toBe(`${expected}\r\n`);
});

test('XLSX keeps a formula as text and an amount as a number', async () => {
  const content = await exportFile({
    format: 'xlsx',
    rows: [{ name: '=1+1', amount: 501_50 }],
  });

  const sheet = read(content).Sheets.Nyas;
  expect(sheet.A2).toMatchObject({ t: 's', v: '=1+1' });
  expect(sheet.A2.f).toBeUndefined();
  expect(sheet.B2).toMatchObject({ t: 'n', v: 501.5 });
});

test('each page is in the file before the next one is fetched', async () => {
  const files = createFakeFiles();
  const lineCountsAtFetch = [];
  async function fetchPage({ cursor = '0' }) {
    lineCountsAtFetch.push(
      files.contents.get('test.csv').toString().split('\r\n').length - 1,
    );
    return {
      items: [{ name: 'A', amount: 1 }],
      nextCursor: cursor === '2' ? null : String(Number(cursor) + 1),
    };
  }

  await exportFile({ rows: { fetchPage } }, files);

  expect(lineCountsAtFetch).toEqual([1, 2, 3]);
});

function buildChangingLedger(amountsByAttempt) {
  const fetchPage = async () => ({
    items: [{ name: 'A', amount: amountsByAttempt.shift() }],
    nextCursor: null,
  });
  const fetchTotals = async () => ({ donationCount: 1, totalAmount: 200 });
  return {
    rows: { fetchPage },
    reconciliation: { getAmount: row => row.amount, fetchTotals },
  };
}

test('an export that differs from the totals starts again', async () => {
  const content = await exportFile(buildChangingLedger([100, 200]));

  expect(content.toString()).toBe('\ufeffName,Amount\r\nA,2.00\r\n');
});

test('an export that never matches the totals fails', async () => {
  await expect(
    exportFile(buildChangingLedger([100, 100, 100])),
  ).rejects.toThrow(LedgerChangedError);
});
