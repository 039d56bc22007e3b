async function chooseFiles({ page, press }, buttonName, files) {
  const pendingChooser = page.waitForEvent('filechooser');
  await press(buttonName);
  await (await pendingChooser).setFiles(files);
}

/** Returns the first photos of the demo's first album, as files to pick. */
async function downloadDemoPhotos(client, count) {
  const [album] = (await client.get('/albums')).items;
  const photos = await client.get(`/albums/${album.id}/photos?limit=${count}`);
  return Promise.all(
    photos.items.map(async ({ fileKey }) => {
      const response = await fetch(`${client.address}/public/media/${fileKey}`);
      const buffer = Buffer.from(await response.arrayBuffer());
      return { name: `${fileKey}.jpg`, mimeType: 'image/jpeg', buffer };
    }),
  );
}

const holdRequest = () => {};

module.exports = [
  {
    name: 'albums',
    role: 'content_editor',
    async run({ press, find, openModule, capture, page }) {
      await openModule('Gallery');
      await capture('gallery-albums');
      await press('Actions for The temple at dawn');
      await capture('gallery-album-actions');
      await press('Move');
      await capture('gallery-move');
      await press('Move one later');
      await press(/^Festival of lamps/);
      await capture('gallery-album');
      await find('button', 'Photo 2 of 11').hover();
      await page.mouse.down();
      await page.getByTestId('dragged-item').waitFor();
      await page.mouse.move(270, 290, { steps: 5 });
      await capture('gallery-album-drag');
      await page.mouse.up();
      await press('Photo 3 of 11');
      await capture('gallery-photo');
      await press('Next photo');
      await press('Zoom in');
      await capture('gallery-photo-zoomed');
      await press('Delete');
      await capture('gallery-photo-delete');
      await press('Cancel');
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
      await press('Close');
      await page.context().setOffline(true);
      await capture('gallery-album-offline');
    },
  },
  {
    name: 'uploads',
    role: 'content_editor',
    async run(app) {
      const { press, openModule, waitForText, capture, page, client } = app;
      await openModule('Gallery');
      await press(/^Guru Purnima/);
      await page.route('**/media', holdRequest);
      await page.route('**/media', route => route.abort(), { times: 1 });
      await chooseFiles(app, 'Add photos', await downloadDemoPhotos(client, 3));
      await waitForText('Uploading 2 of 3');
      await capture('gallery-uploading');
      await press('Cancel upload');
      await page.unroute('**/media');
      const [photo] = await downloadDemoPhotos(client, 1);
      await chooseFiles(app, 'Add photos', [
        { ...photo, buffer: photo.buffer.subarray(0, 30_000) },
      ]);
      await waitForText('Not accepted');
      await capture('gallery-upload-refused');
      await press('Dismiss');
      // Granting no permission denies all of them.
      await page.context().grantPermissions([]);
      await press('Camera');
      await capture('gallery-camera-denied');
    },
  },
  {
    name: 'videos',
    role: 'content_editor',
    async run({ press, fill, find, openModule, waitForText, capture, page }) {
      await page.route('https://www.youtube.com/**', route => route.fulfill());
      await openModule('Gallery');
      await press('Videos', 'tab');
      await capture('gallery-videos');
      await press(/^Hanuman Chalisa/);
      await capture('gallery-video');
      await press('Back');
      await press('Add video');
      await fill('YouTube link or video ID', 'youtube.com/playlist?list=PL12');
      await waitForText('This is a playlist');
      await capture('gallery-video-playlist');
      await fill('YouTube link or video ID', 'https://youtu.be/nyasDemo-06');
      await find('button', 'Play').waitFor();
      await capture('gallery-video-form');
    },
  },
  {
    name: 'archive',
    role: 'content_editor',
    async run(app) {
      const { press, find, openModule, capture, client } = app;
      await openModule('News');
      await press('Archive', 'tab');
      await capture('archive');
      await press(/^City Chronicle/);
      await capture('archive-item');
      await press('Back');
      await press(/Seva Monthly/);
      await capture('archive-pdf');
      await press('Back');
      await press('Add clipping');
      await press('Save');
      await capture('archive-form-errors');
      await press('Add: Scan');
      await capture('archive-source');
      await chooseFiles(
        app,
        'Choose a file',
        await downloadDemoPhotos(client, 1),
      );
      await find('button', 'Replace: Scan').waitFor();
      await capture('archive-form');
    },
  },
  {
    name: 'empty',
    role: 'content_editor',
    isEmpty: true,
    async run({ press, fill, openModule, waitForText, capture }) {
      await openModule('Gallery');
      await capture('gallery-empty-albums');
      await press('New album');
      await fill('Title', 'Makar Sankranti');
      await capture('gallery-album-form');
      await press('Create album');
      await waitForText('No photos yet');
      await capture('gallery-empty-album');
      await press('Back');
      await press('Videos', 'tab');
      await capture('gallery-empty-videos');
      await openModule('News');
      await press('Archive', 'tab');
      await capture('archive-empty');
    },
  },
];
