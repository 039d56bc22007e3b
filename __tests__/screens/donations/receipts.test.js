import { screen, waitFor } from '@testing-library/react-native';

import {
  fill,
  openModule,
  pickDate,
  press,
  renderApp,
  server,
  setConnected,
  waitForSharedFile,
  waitUntilGone,
} from '../../support/app';
import {
  createDonation,
  createDonationWithReceipt,
  getNextSeq,
  openDonation,
  openLedger,
  TRUST_DETAILS,
} from '../../support/donations';
import { extractPdfText } from '../../support/pdfText';

const APPROVAL = {
  number: 'URN1',
  issueDate: '2026-03-20',
  validFrom: '2026-04-01',
  validTo: '2031-03-31',
};
// A private-use character, which no font has.
const UNPRINTABLE_NAME = 'Ravi \u{10fffd}';

let admin;

beforeEach(async () => {
  admin = await server.signIn('super_admin');
});

async function fillTrustDetails() {
  await fill('Trust name', 'Seva Trust');
  await fill('Registration number', 'E-1');
}

async function fillApproval({ number, issueDate, validFrom, validTo }) {
  await fill('Approval number (URN)', number);
  await pickDate('Date of issue', issueDate);
  await pickDate('Valid from', validFrom);
  await pickDate('Valid to', validTo);
}

describe('generating', () => {
  test('declining the question uses no number', async () => {
    await admin.patch('/settings/receipt', TRUST_DETAILS);
    await createDonation(admin);
    await openDonation(admin);

    await press('Generate receipt');
    await press('Cancel');
    await waitFor(() =>
      expect(
        screen.getByRole('button', { name: 'Generate receipt' }),
      ).toBeEnabled(),
    );

    expect(await getNextSeq(admin)).toBe(1);
  });

  test('the first receipt asks for the trust and its approval, and then continues', async () => {
    await createDonation(admin);
    const adapters = await openDonation(admin);

    await press('Generate receipt');
    await fillTrustDetails();
    await press('We have an approval', 'radio');
    await fillApproval(APPROVAL);
    await press('Save and continue');
    await press('Issue receipt');
    await press('Share');

    const { content } = await waitForSharedFile(adapters);
    expect(extractPdfText(content)).toMatch(/Seva Trust.*section 354.*URN1/);
  });

  test('“Save and generate receipt” asks only for the missing trust details', async () => {
    await renderApp(admin);
    await press('Add donation');
    await fill('Amount', '5001');
    await fill('Donor', 'Anita Deshpande');

    await press('Save and generate receipt');
    await fillTrustDetails();
    await press('We have no approval', 'radio');
    await press('Save and continue');

    expect(await screen.findByText('TR-2027-00001')).toBeOnTheScreen();
  });

  test('“Void and re-enter” keeps the donor and gives the correction its own receipt', async () => {
    const { id, donorId } = await createDonationWithReceipt(admin);
    await openDonation(admin);

    await press('Void and re-enter');
    await fill('Reason for voiding', 'Wrong amount');
    await fill('Amount', '501');
    await press('Save and generate receipt');
    await screen.findByText('TR-2027-00002');

    expect((await admin.get('/donations')).items).toMatchObject([
      { replacesId: id, donorId, amount: 501_00 },
      { id, voidReason: 'Wrong amount' },
    ]);
  });

  test('the question about an approval must be answered', async () => {
    await createDonation(admin);
    await openDonation(admin);

    await press('Generate receipt');
    await fillTrustDetails();
    await press('Save and continue');

    expect(await screen.findByText('Choose one.')).toBeOnTheScreen();
  });

  test('after a restore, the next number is confirmed first', async () => {
    await admin.patch('/settings/receipt', TRUST_DETAILS);
    await createDonation(admin);
    await server.post('/dev/receipt-sequence/require-confirmation');
    await openDonation(admin);

    await press('Generate receipt');
    await fill('Next number', '57');
    await press('Confirm number');
    await press('Issue receipt');

    expect(await screen.findByText('TR-2027-00057')).toBeOnTheScreen();
  });
});

describe('an issued receipt', () => {
  test('Print hands the PDF to the printer', async () => {
    await createDonationWithReceipt(admin);
    const { files } = await openDonation(admin);

    await press('Print');

    await waitFor(() =>
      expect(files.printed.map(file => file.name)).toEqual([
        'TR-2027-00001.pdf',
      ]),
    );
  });

  test('an open preview shows the stamp when another phone voids it', async () => {
    const { id } = await createDonationWithReceipt(admin);
    const { files } = await openDonation(admin);
    await press(/View receipt/);
    await screen.findByText('PDF: TR-2027-00001.pdf');

    await admin.post(`/donations/${id}/void`, { reason: 'Bounced' });

    await screen.findByText('PDF: TR-2027-00001-VOID.pdf');
    expect(
      extractPdfText(files.contents.get('TR-2027-00001-VOID.pdf')),
    ).toContain('Bounced');
  });

  test('offline, the preview waits for the connection', async () => {
    await createDonationWithReceipt(admin);
    const adapters = await openDonation(admin);
    await screen.findByText('View receipt');
    await setConnected(adapters, false);

    await press(/View receipt/);
    await screen.findByText('Not on this phone yet');
    await setConnected(adapters, true);

    expect(await screen.findByText('PDF: TR-2027-00001.pdf')).toBeOnTheScreen();
  });

  test('e-mailing shows where and when it went', async () => {
    await createDonationWithReceipt(admin, { donorEmail: 'anita@example.org' });
    await openDonation(admin);

    await press('E-mail');
    await press('Send receipt');

    expect(
      await screen.findByText(
        'E-mailed to anita@example.org on 10 Jan 2027, 9:30 am',
      ),
    ).toBeOnTheScreen();
  });

  test('a failed e-mail is shown in the sheet', async () => {
    await createDonationWithReceipt(admin, { donorEmail: 'anita@example.org' });
    await server.put('/dev/mail', { isAvailable: false });
    await openDonation(admin);

    await press('E-mail');
    await press('Send receipt');

    expect(
      await screen.findByText(/couldn’t send the e-mail/),
    ).toBeOnTheScreen();
  });

  test('a mistyped address is refused at its field', async () => {
    await createDonationWithReceipt(admin);
    await openDonation(admin);

    await press('E-mail');
    await fill('Send to', 'anita@');
    await press('Send receipt');

    expect(await screen.findByText(/Enter an address like/)).toBeOnTheScreen();
  });
});

describe('missing receipts', () => {
  async function generateAll(buttonName) {
    await admin.patch('/settings/receipt', TRUST_DETAILS);
    await openLedger(admin);
    await press('Missing receipts');
    await press(buttonName);
    await press('Issue receipts');
  }

  test('those of the filter are numbered in date order', async () => {
    for (const date of ['2027-01-05', '2027-01-02', '2026-12-31']) {
      await createDonation(admin, { date });
    }

    await generateAll('Generate 2 receipts');
    await screen.findByText('2 receipts issued');

    const { items } = await admin.get('/donations');
    expect(items.map(donation => donation.receiptNo)).toEqual([
      'TR-2027-00002',
      'TR-2027-00001',
      null,
    ]);
  });

  test('a refused donation is skipped with its reason', async () => {
    await createDonation(admin, { donorName: UNPRINTABLE_NAME });
    await createDonation(admin);

    await generateAll('Generate 2 receipts');

    expect(await screen.findByText('1 receipt issued')).toBeOnTheScreen();
    expect(screen.getByText(/can’t be printed/)).toBeOnTheScreen();
  });

  test('Stop leaves the rest for later', async () => {
    await Promise.all(Array.from({ length: 60 }, () => createDonation(admin)));

    await generateAll('Generate 60 receipts');
    await press('Stop');
    await screen.findByText(/^\d+ receipts? issued$/);

    expect(await getNextSeq(admin)).toBeLessThan(60);
  });
});

describe('settings', () => {
  async function openSettings() {
    await renderApp(admin);
    await openModule('Settings');
    await press('Receipt settings');
  }

  test('a number that is already issued is refused', async () => {
    await createDonationWithReceipt(admin);
    await openSettings();

    await press('Next receipt');
    await fill('Next number', '1');
    await press('Save');

    expect(
      await screen.findByText(/up to number 1 are already issued/),
    ).toBeOnTheScreen();
  });

  test('a new prefix keeps a number that another phone advanced meanwhile', async () => {
    await openSettings();
    await press('Next receipt');
    await createDonationWithReceipt(admin);

    await fill('Prefix', 'SR');
    await press('Save');

    expect(await screen.findByText('SR-2027-00002')).toBeOnTheScreen();
  });

  test('a renewal that overlaps the previous approval is refused at its field', async () => {
    await admin.patch('/settings/receipt', { approvals: [APPROVAL] });
    await openSettings();

    await press('Add an approval');
    await fillApproval({
      ...APPROVAL,
      validFrom: '2031-03-31',
      validTo: '2036-03-31',
    });
    await press('Save');

    expect(
      await screen.findByText(/Another approval covers/),
    ).toBeOnTheScreen();
  });

  test('an approval can be removed', async () => {
    await admin.patch('/settings/receipt', { approvals: [APPROVAL] });
    await openSettings();

    await press(/URN1/);
    await press('Remove approval');
    await screen.findByText('Remove this approval?');
    await press('Remove approval');
    await screen.findByText('Approval removed');
    await waitUntilGone('URN1');

    expect((await admin.get('/settings/receipt')).approvals).toEqual([]);
  });
});
