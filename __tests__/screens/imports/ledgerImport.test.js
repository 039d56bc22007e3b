import { screen } from '@testing-library/react-native';

import {
  fill,
  openModule,
  press,
  renderApp,
  server,
  setConnected,
} from '../../support/app';
import { buildPickedFile } from '../../support/fakeMediaAdapters';

const HEADER = 'Date,Name of Donor,Amt (Rs.),Mode,Rcpt No';
const ROWS = [
  '07/04/2026,Gauri Kamath,"2,501/-",GPay,R-11',
  '19/06/2026,महेश जोशी,750.25,Cash,R-12',
];

let admin;
let adapters;

beforeEach(async () => {
  admin = await server.signIn('super_admin');
  adapters = await renderApp(admin);
  await openModule('Donations');
  await press('Reports', 'tab');
  await press('Import a ledger');
});

function chooseFile(lines, buttonName = 'Choose a file') {
  const content = lines.join('\n');
  adapters.filePicker.setFiles(
    buildPickedFile({ name: 'register.csv', mime: 'text/csv', content }),
  );
  return press(buttonName);
}

async function previewFile(lines) {
  await chooseFile(lines);
  await press('Continue');
}

async function importRows() {
  await previewFile([HEADER, ...ROWS]);
  await press('Import 2 donations');
  await screen.findByText('2 donations imported');
}

const getTotals = async () => (await admin.get('/donations')).totals;

test('the preview shows the total and adds nothing', async () => {
  await previewFile([HEADER, ...ROWS]);

  expect(await screen.findByText('₹3,251.25')).toBeOnTheScreen();
  expect((await getTotals()).donationCount).toBe(0);
});

test('confirming adds the rows to the ledger', async () => {
  await importRows();

  expect(await getTotals()).toEqual({ donationCount: 2, totalAmount: 3251_25 });
});

test('a faulty row is shown with its number, and nothing can be imported', async () => {
  await previewFile([HEADER, ...ROWS, '31/02/2026,Hema Rao,101,Cash,R-13']);

  expect(await screen.findByText('Row 4')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

test('a paper number with another amount is shown as a conflict', async () => {
  await admin.post('/donations', {
    donorName: 'Gauri Kamath',
    amount: 2100_00,
    method: 'upi',
    paperReceiptNo: 'R-11',
  });

  await previewFile([HEADER, ...ROWS]);

  expect(
    await screen.findByText(/^Conflict: .* ₹2,100 on 10 Jan 2027/),
  ).toBeOnTheScreen();
});

test('a column that was not recognised can be assigned', async () => {
  await chooseFile(['Date,Bhakt,Amount,Mode', '07/04/2026,Hema Rao,101,Cash']);

  await press('Bhakt: Not imported');
  await press('Donor name', 'radio');
  await press('Continue');

  expect(await screen.findByText('Hema Rao')).toBeOnTheScreen();
});

test('a corrected file keeps the columns that were assigned', async () => {
  await chooseFile(['Date,Bhakt,Amount,Mode', '07/04/2026,Hema Rao,,Cash']);
  await press('Bhakt: Not imported');
  await press('Donor name', 'radio');
  await press('Continue');

  await chooseFile(
    ['Date,Bhakt,Amount,Mode', '07/04/2026,Hema Rao,101,Cash'],
    'Choose the file again',
  );

  expect(
    await screen.findByRole('button', { name: 'Bhakt: Donor name' }),
  ).toBeOnTheScreen();
});

test('a ledger without a method column takes the chosen method', async () => {
  await chooseFile(['Date,Name,Amount', '07/04/2026,Hema Rao,101']);

  await press('Cheque', 'radio');
  await press('Continue');

  expect(await screen.findByText('7 April 2026 · Cheque')).toBeOnTheScreen();
});

test('a ledger without a method column says why it cannot continue', async () => {
  await chooseFile(['Date,Name,Amount', '07/04/2026,Hema Rao,101']);

  expect(
    await screen.findByText(/Choose a method to continue/),
  ).toBeOnTheScreen();
});

test('an unreadable file is refused with the row at fault', async () => {
  await chooseFile([HEADER, '07/04/2026,"Hema Rao,101,Cash']);

  expect(
    await screen.findByText(/^Row 2 has a quotation mark/),
  ).toBeOnTheScreen();
});

test('a mistaken import is voided whole', async () => {
  await importRows();

  await press('Past imports');
  await press('Void this import');
  await fill('Reason for voiding', 'Wrong file');
  await press('Void import');

  await screen.findByText('Import voided');
  expect((await getTotals()).totalAmount).toBe(0);
});

test('a file cannot be chosen offline', async () => {
  await setConnected(adapters, false);

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
});
