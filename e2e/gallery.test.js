const assert = require('node:assert/strict');
const { after, afterEach, before, test } = require('node:test');

const { startPreview } = require('../dev/preview/browser');

const PHOTO_COUNT = 500;
// About 18 tiles fit the viewport, and the list renders a few rows ahead.
const MAX_LOADED_THUMBNAIL_COUNT = 40;

let preview;
let album;
let app;

before(async () => {
  preview = await startPreview();
  const { client, page } = await preview.openPage('content_editor');
  const image = await page.screenshot({
    clip: { x: 0, y: 0, width: 8, height: 8 },
  });
  await page.context().close();
  album = await client.post('/albums', { title: 'Diwali', date: '2026-11-08' });
  await Promise.all(
    Array.from({ length: 5 }, () => addPhotos(client, image, PHOTO_COUNT / 5)),
  );
});

afterEach(() => app.page.context().close());
after(() => preview.stop());

async function addPhotos(client, image, count) {
  for (let index = 0; index < count; index += 1) {
    const body = new FormData();
    body.append('file', new Blob([image]));
    const response = await fetch(`${client.address}/media`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${client.token}` },
      body,
    });
    const { fileKey } = await response.json();
    await client.post(`/albums/${album.id}/photos`, { fileKey });
  }
}

async function listPhotoIds() {
  const page = await app.client.get(
    `/albums/${album.id}/photos?limit=${PHOTO_COUNT}`,
  );
  return page.items.map(photo => photo.id);
}

const findTile = number =>
  app.find('button', new RegExp(`^Photo ${number} of ${PHOTO_COUNT}`));

/** Opens the album, and returns the list that collects the image requests' URLs. */
async function openAlbum() {
  app = await preview.openPage('content_editor');
  const imageUrls = [];
  app.page.on('request', request => {
    if (request.url().includes('/media/') && request.method() === 'GET') {
      imageUrls.push(request.url());
    }
  });
  await app.openModule('Gallery');
  await app.press(/^Diwali/);
  await findTile(15).locator('img').waitFor({ state: 'attached' });
  return imageUrls;
}

async function liftTile(number) {
  await findTile(number).hover();
  await app.page.mouse.down();
  await app.page.getByTestId('dragged-item').waitFor();
}

async function dropTile() {
  const pendingMove = app.page.waitForResponse(
    response =>
      response.url().endsWith('/move') &&
      response.request().method() === 'POST',
  );
  await app.page.mouse.up();
  await pendingMove;
}

test('a 500-photo album loads only thumbnails near the viewport', async context => {
  const imageUrls = await openAlbum();

  context.diagnostic(
    `${imageUrls.length} requests for ${new Set(imageUrls).size} images`,
  );
  assert.ok(imageUrls.length <= MAX_LOADED_THUMBNAIL_COUNT);
  assert.ok(imageUrls.every(url => url.endsWith('size=thumbnail')));
});

test('a dragged photo is saved at the index where it is dropped', async () => {
  await openAlbum();
  const [first, second, third, fourth, fifth, ...others] = await listPhotoIds();
  const target = await findTile(5).boundingBox();

  await liftTile(1);
  await app.page.mouse.move(
    target.x + target.width / 2,
    target.y + target.height / 2,
  );
  await dropTile();

  assert.deepEqual(await listPhotoIds(), [
    second,
    third,
    fourth,
    fifth,
    first,
    ...others,
  ]);
});

test('dropping a photo does not open it', async () => {
  await openAlbum();

  await liftTile(1);
  await app.page.mouse.up();
  await findTile(2).click();

  await assert.doesNotReject(app.find('heading', 'Photo 2 of 500').waitFor());
});

test('dragging to the bottom edge scrolls to later photos', async () => {
  await openAlbum();
  const [first] = await listPhotoIds();
  const bottomBar = await app.find('button', 'Camera').boundingBox();

  await liftTile(1);
  await app.page.mouse.move(80, bottomBar.y - 20);
  await findTile(60).waitFor();
  await dropTile();

  assert.ok((await listPhotoIds()).indexOf(first) > 30);
});

test('swiping the viewer shows the next photo', async () => {
  await openAlbum();
  await findTile(8).click();
  await app.find('img', 'Photo 8 of 500').hover();

  await app.page.mouse.wheel(390, 0);

  await assert.doesNotReject(app.find('heading', 'Photo 9 of 500').waitFor());
});
