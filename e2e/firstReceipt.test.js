const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { after, before, test } = require('node:test');

const { startPreview } = require('../dev/preview/browser');

let preview;

before(async () => {
  preview = await startPreview();
});
after(() => preview.stop());

test('a new trust goes from sign-in to a shared receipt without a console warning', async () => {
  const { page, server, press, fill, waitForText, consoleMessages } =
    await preview.openPage(null);

  await fill('E-mail', 'meera@example.org');
  await press('Send code');
  await waitForText('Check your e-mail');
  await fill('Sign-in code', await server.readLastCode());
  await fill('Your name', 'Meera Joshi');
  await press('Continue');

  await press('Add donation');
  await fill('Amount', '5,001');
  await fill('Donor', 'Anita Deshpande');
  await press('Save and generate receipt');
  await fill('Trust name', 'Shri Ram Seva Trust');
  await fill('Registration number', 'E-1234');
  await fill('Address', '14 Mandir Marg, Nashik');
  await press('We have no approval', 'radio');
  await press('Save and continue');

  const download = page.waitForEvent('download');
  await press('Share');
  const text = execFileSync('pdftotext', [await (await download).path(), '-'], {
    encoding: 'utf8',
  });
  assert.match(text, /TR-\d{4}-00001[\s\S]*Rupees Five Thousand One Only/);
  assert.deepEqual(consoleMessages, []);
});
