const DONATION = {
  donorName: 'Anita Deshpande',
  amount: 5001_00,
  method: 'upi',
};

module.exports = [
  {
    name: 'first-receipt',
    isEmpty: true,
    async run({
      client,
      server,
      page,
      press,
      fill,
      waitForText,
      openModule,
      capture,
    }) {
      await openModule('Settings');
      await press('Receipt settings');
      await capture('receipt-settings-empty');
      await press('Back');
      await openModule('Donations');
      await press('Donors', 'tab');
      await capture('donors-empty');
      await client.post('/donations', DONATION);
      await press('Ledger', 'tab');
      await press(/Anita Deshpande/);
      await capture('receipt-none');
      await press('Generate receipt');
      await press('Save and continue');
      await capture('receipt-trust-errors');
      await fill('Trust name', 'Shri Ram Seva Trust');
      await fill('Registration number', 'E-1234 (Nashik)');
      await press('We have an approval', 'radio');
      await page.getByLabel('Section code').scrollIntoViewIfNeeded();
      await capture('receipt-trust-approval');
      await press('We have no approval', 'radio');
      await server.post('/dev/receipt-sequence/require-confirmation');
      await press('Save and continue');
      await waitForText('restored from a backup');
      await capture('receipt-sequence');
      await fill('Next number', '42');
      await press('Confirm number');
      await waitForText('Issue a receipt for');
      await capture('receipt-confirm');
      await press('Issue receipt');
      await press('E-mail');
      await fill('Send to', 'anita@example.org');
      await capture('receipt-email');
      await press('Send receipt');
      await waitForText('E-mailed to');
      await capture('receipt-issued');
      await page.context().setOffline(true);
      await press(/View receipt/);
      await waitForText('Not on this phone yet');
      await capture('receipt-offline');
    },
  },
  {
    name: 'receipt',
    async run({ page, press, waitForText, openModule, capture }) {
      await openModule('Donations');
      await press(/Ramesh Joshi.*Void/);
      await capture('receipt-voided');
      await press(/View receipt/);
      await page.locator('canvas').waitFor();
      await capture('receipt-preview-void');
      await press('Back');
      await press('Corrected entry');
      await press(/View receipt/);
      await page.locator('canvas').waitFor();
      await capture('receipt-preview');
      await press('Back');
      await page.getByText('Void and re-enter').scrollIntoViewIfNeeded();
      await capture('receipt-actions');
      await press('Move to another donor');
      await waitForText('Move donation');
      await capture('donor-picker');
    },
  },
  {
    name: 'donation-form',
    async run({ press, fill, waitForText, openModule, capture }) {
      await openModule('Donations');
      await press('Add donation');
      await press('Save');
      await capture('form-errors');
      await fill('Amount', '2,00,000');
      await fill('Donor', 'Rames');
      await waitForText('PAN on file');
      await capture('form-suggestions');
      await press(/^Ramesh Joshi.*on file/);
      await press('Cash', 'radio');
      await press('Donation box, paper receipt, corpus');
      await capture('form-more');
      await press('Save and generate receipt');
      await waitForText('Over the cash limit');
      await capture('form-cash-limit');
      await press('Record it anyway');
      await waitForText('View receipt');
      await capture('form-receipt');
      await press('Void and re-enter');
      await capture('form-reenter');
    },
  },
  {
    name: 'settings',
    async run({ press, openModule, capture }) {
      await openModule('Settings');
      await press('Receipt settings');
      await capture('receipt-settings');
      await press(/In force/);
      await capture('receipt-approval');
      await press('Close');
      await press('Next receipt');
      await capture('receipt-numbers');
    },
  },
  {
    name: 'donors',
    async run({ page, press, waitForText, openModule, capture }) {
      await openModule('Donations');
      await press('Donors', 'tab');
      await press('Top donors', 'radio');
      await capture('donors');
      await press(/श्रीमती राजलक्ष्मी/);
      await capture('donor');
      await press(/^Tax year/);
      await page.locator('canvas').waitFor();
      await capture('donor-statement');
      await press('Back');
      await press('Edit');
      await capture('donor-form');
      await press('Close');
      await press('Back');
      await press('Likely duplicates', 'radio');
      await press(/Shri R\. Joshi/);
      await waitForText('Is this the same person?');
      await capture('donor-duplicate');
      await press(/Ramesh Joshi/);
      await capture('donor-merge');
    },
  },
  {
    name: 'missing-receipts',
    async run({ page, press, waitForText, openModule, capture }) {
      await openModule('Donations');
      await press(/^Period/);
      await press('All time', 'radio');
      await capture('receipts-ledger');
      await press('Missing receipts');
      await capture('receipts-missing');
      // Holds the sixth request until the progress is captured.
      let requestCount = 0;
      let heldRoute;
      await page.route('**/donations/*/receipt', route => {
        requestCount += 1;
        if (requestCount === 6) {
          heldRoute = route;
        } else {
          route.continue();
        }
      });
      await press(/^Generate \d+/);
      await press('Issue receipts');
      await waitForText(/^5 of \d+ done/);
      await capture('receipts-progress');
      await heldRoute.continue();
      await waitForText('No receipts are missing');
      await capture('receipts-done');
    },
  },
];
