module.exports = [
  {
    name: 'ledger',
    async run({ press, openModule, waitForText, capture, page }) {
      await waitForText('Donations in');
      await capture('dashboard');
      await press('More', 'tab');
      await capture('drawer');
      await press('Donations', 'menuitem');
      await capture('ledger');
      await press(/^Period/);
      await capture('ledger-period');
      await press('This tax year', 'radio');
      await press('Table view');
      await capture('ledger-table');
      await press('Campaigns', 'tab');
      await capture('campaigns');
      await press(/^Annadanam/);
      await capture('campaign-form');
      await press('Close');
      await openModule('Settings');
      await capture('settings');
    },
  },
];
