const assert = require('node:assert/strict');
const { after, before, test } = require('node:test');

const { startPreview } = require('../dev/preview/browser');

let preview;

before(async () => {
  preview = await startPreview();
});

after(() => preview.stop());

test('a draft edited with the connection cut is the only change sent on reconnecting', async () => {
  const { page, client, find, press, fill, waitForText } =
    await preview.openPage('content_editor');
  const { id } = await client.post('/posts', {
    title: 'On stillness',
    body: 'First text',
  });
  const fetchBody = async () => (await client.get(`/posts/${id}`)).body;
  const changeRequests = [];
  page.on('request', request => {
    if (!['GET', 'OPTIONS'].includes(request.method())) {
      changeRequests.push(
        `${request.method()} ${new URL(request.url()).pathname}`,
      );
    }
  });
  await press('Articles', 'tab');
  await press(/On stillness/);
  await waitForText(/^Synced$/);

  await page.context().setOffline(true);
  await waitForText('Offline.');
  await fill('Text', 'Written offline');
  await waitForText('Saved on this phone');
  assert.equal(await find('button', 'Publish').isDisabled(), true);
  await press('Save draft');
  await press('Broadcasts', 'tab');
  assert.equal(await find('button', 'New broadcast').isDisabled(), true);
  assert.equal(await fetchBody(), 'First text');

  const response = page.waitForResponse(
    candidate => candidate.request().method() === 'PATCH',
  );
  await page.context().setOffline(false);
  await response;

  assert.equal(await fetchBody(), 'Written offline');
  assert.deepEqual(changeRequests, [`PATCH /posts/${id}`]);
});
