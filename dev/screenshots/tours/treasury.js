const HEADER =
  'Sr No,Date,Name of Donor,Amt (Rs.),Mode,Purpose,PAN No.,Gotra,Rcpt No';
const ROWS = [
  '1,07/04/2025,Gauri Kamath,"2,501/-",GPay,Gaushala,BBBPK2345C,Kashyap,R-11',
  '2,19/06/2025,महेश जोशी,750,Cash,,,,R-12',
  '3,03/09/2025,Vinod Shetty,"Rs. 2,25,000",Cash,New hall,,,R-13',
  '4,02/11/2025,Gauri Kamath,9000,NEFT,Gaushala,BBBPK2345C,Kashyap,R-14',
];
const FAULTY_ROWS = [
  '5,31/02/2025,Hema Rao,1100,Cash,,,,R-15',
  '6,05/13/2025,Uma Sen,,In kind,,,,R-16',
  '7,06/12/2025,Hema Rao,501,Cash,,,,A-301',
];

async function chooseFile({ page, press }, buttonName, lines) {
  const pendingChooser = page.waitForEvent('filechooser');
  await press(buttonName);
  const buffer = Buffer.from(lines.join('\n'));
  await (
    await pendingChooser
  ).setFiles({ name: 'Donation register.csv', mimeType: 'text/csv', buffer });
}

async function openReports({ press }) {
  await press('Donations', 'tab');
  await press('Reports', 'tab');
}

function scrollTo({ page }, text) {
  const element = page.getByText(text).filter({ visible: true }).last();
  return element.evaluate(node => node.scrollIntoView({ block: 'nearest' }));
}

module.exports = [
  {
    name: 'reports',
    async run(app) {
      const { press, capture } = app;
      await openReports(app);
      await capture('reports');
      await press('Table view', 'radio');
      await capture('reports-table');
      await scrollTo(app, 'By method');
      await capture('reports-shares');
      await press('Day’s collection');
      await capture('reports-day');
      await press('Back');
      await press('Receipt register');
      await capture('reports-register');
      await press('Back');
      await press('Yearly statement');
      await capture('statement');
      await scrollTo(app, /^The file follows/);
      await capture('statement-totals');
      await press('Export the statement (CSV)');
      await capture('statement-incomplete');
      await press('Cancel');
      await press('See all');
      await capture('statement-donors');
    },
  },
  {
    name: 'import',
    async run(app) {
      const { press, capture, waitForText, page } = app;
      await openReports(app);
      await press('Import a ledger');
      await capture('import-file');
      await chooseFile(app, 'Choose a file', [HEADER, ...ROWS]);
      await waitForText('Gotra');
      await capture('import-columns');
      await press(/^Gotra/);
      await capture('import-column-sheet');
      await press('Not imported', 'radio');
      await press('Continue');
      await waitForText('4 new donations');
      await capture('import-review');
      let releaseRequest;
      const release = new Promise(resolve => (releaseRequest = resolve));
      await page.route(/donations\/import/, route =>
        release.then(() => route.continue()),
      );
      await press('Import 4 donations');
      await capture('import-progress');
      releaseRequest();
      await waitForText('4 donations imported');
      await capture('import-done');
      await press('Past imports');
      await capture('import-history');
      await page.getByLabel('Void this import').first().click();
      await capture('import-void');
      await app.fill('Reason for voiding', 'Wrong year’s file');
      await press('Void import');
      await waitForText('Import voided');
      await capture('import-voided');
      await press('Import a ledger');
      await chooseFile(app, 'Choose a file', [HEADER, ...ROWS, ...FAULTY_ROWS]);
      await press('Continue');
      await capture('import-errors');
    },
  },
  {
    name: 'empty',
    isEmpty: true,
    async run(app) {
      const { press, capture, waitForText, page } = app;
      await openReports(app);
      await capture('reports-empty');
      await press('Day’s collection');
      await capture('reports-day-empty');
      await press('Back');
      await press('Yearly statement');
      await capture('statement-empty');
      await press('Import a ledger');
      await chooseFile(app, 'Choose a file', []);
      await waitForText('can’t read this file');
      await capture('import-unreadable');
      await chooseFile(app, 'Choose a file', [
        'Date,Bhakt,Amount',
        '07/04/2025,Hema Rao,101',
      ]);
      await waitForText('Bhakt');
      await capture('import-columns-missing');
      await press('Close');
      await press('Back');
      await page.context().setOffline(true);
      await press('Receipt register');
      await capture('reports-offline');
    },
  },
];
