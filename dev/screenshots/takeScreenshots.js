// Usage: npm run screenshots -- [NAME_PATTERN] [--variant light,dark,small,tablet,large-text,hindi]
// A plus sign combines variants: dark+hindi+large-text.
// Runs the tours in ./tours over the demo data and writes screenshots/<variant>/<name>.png.
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { startPreview } = require('../preview/browser');

const VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  small: { viewport: { width: 360, height: 640 } },
  tablet: { viewport: { width: 820, height: 1180 } },
  'large-text': { viewport: { width: 360, height: 800 }, fontScale: 2 },
  hindi: { viewport: { width: 360, height: 800 }, language: 'hi' },
};

function loadTours(pattern) {
  const directory = path.join(__dirname, 'tours');
  return fs
    .readdirSync(directory)
    .flatMap(file =>
      require(path.join(directory, file)).map(tour => ({
        ...tour,
        name: `${path.parse(file).name}/${tour.name}`,
      })),
    )
    .filter(tour => new RegExp(pattern).test(tour.name));
}

async function waitUntilSettled(page) {
  // Sheets and lists animate in JavaScript, so the page is settled when two frames are alike.
  let previousFrame = null;
  for (let attempt = 0; attempt < 20; attempt += 1) {
    const frame = await page.screenshot({
      type: 'jpeg',
      quality: 30,
      scale: 'css',
    });
    if (previousFrame?.equals(frame)) {
      return;
    }
    previousFrame = frame;
    await page.waitForTimeout(200);
  }
}

async function runTour(preview, tour, variantName) {
  const { fontScale, language, ...contextOptions } = Object.assign(
    {},
    ...variantName.split('+').map(name => VARIANTS[name]),
  );
  const { role = 'super_admin' } = tour;
  const app = await preview.openPage(role, {
    deviceScaleFactor: 1.5,
    ...contextOptions,
  });
  const { page } = app;
  page.setDefaultTimeout(30_000);

  async function capture(name, { isLoading = false } = {}) {
    if (!isLoading) {
      await page
        .getByLabel('Loading', { exact: true })
        .filter({ visible: true })
        .first()
        .waitFor({ state: 'hidden' });
    }
    // Tours find controls by their English names, so a variant applies only during the capture.
    await page.evaluate(options => window.setPreviewOptions(options), {
      fontScale,
      language,
    });
    await waitUntilSettled(page);
    await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
    await page.evaluate(() => window.setPreviewOptions({}));
  }

  try {
    await tour.run({ ...app, capture });
  } catch (error) {
    process.exitCode = 1;
    console.error(`${tour.name} (${variantName}) failed: ${error.message}`);
    await page.screenshot({
      path: `screenshots/failed/${tour.name.replace(/\W+/g, '-')}.png`,
    });
  }
  await page.context().close();
  return app.consoleMessages;
}

async function takeScreenshots() {
  const { values, positionals } = parseArgs({
    options: { variant: { type: 'string', default: 'light' } },
    allowPositionals: true,
  });
  const tours = loadTours(positionals[0] ?? '');
  const preview = await startPreview();
  const consoleMessages = new Set();
  try {
    for (const variantName of values.variant.split(',')) {
      let hasDemoData = false;
      for (const tour of tours) {
        if (tour.isEmpty || !hasDemoData) {
          await preview.server.post('/dev/reset');
        }
        if (!tour.isEmpty && !hasDemoData) {
          await preview.server.post('/dev/seed');
        }
        hasDemoData = !tour.isEmpty;
        (await runTour(preview, tour, variantName)).forEach(message =>
          consoleMessages.add(message.slice(0, 400)),
        );
      }
    }
  } finally {
    await preview.stop();
  }
  consoleMessages.forEach(message => console.warn(`Console: ${message}`));
}

takeScreenshots();
