module.exports = [
  {
    name: 'ledger',
    async run({ press, capture }) {
      await press('Donations', 'tab');
      await capture('ledger');
      await press(/^Period/);
      await capture('ledger-period');
      await press('Choose dates', 'radio');
      await capture('ledger-dates');
      await press('Apply');
      await press('Export');
      await capture('ledger-export');
      await press('CSV file');
      await press('Table view');
      await capture('ledger-table');
      await press('Campaigns', 'tab');
      await capture('campaigns');
      await press(/^Annadanam/);
      await capture('campaign-form');
    },
  },
];
