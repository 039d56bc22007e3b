// Drives the preview in Chromium against a test server, for screenshots and end-to-end tests.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('playwright-core');

const { createClient, startTestServer } = require('../testServer');
const { startPageServer } = require('./pageServer');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const BUNDLE_PATH = path.join(PROJECT_ROOT, '.cache/preview.js');
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const PHONE_VIEWPORT = { width: 390, height: 800 };

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    CHROMIUM_NAMES.map(name => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(fs.existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH; set CHROMIUM_PATH to its executable',
    );
  }
  return executablePath;
}

function buildBundle(isRelease) {
  fs.mkdirSync(path.dirname(BUNDLE_PATH), { recursive: true });
  const options =
    `--config dev/metro.config.js --entry-file dev/index.js --platform web --dev ${!isRelease}`.split(
      ' ',
    );
  execFileSync(
    'npx',
    ['react-native', 'bundle', ...options, '--bundle-output', BUNDLE_PATH],
    {
      cwd: PROJECT_ROOT,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

async function startPreview({ isRelease = false } = {}) {
  buildBundle(isRelease);
  const testServer = await startTestServer();
  const server = createClient(testServer.address);
  const pageServer = await startPageServer({
    serverAddress: server.address,
    bundlePath: BUNDLE_PATH,
  });
  const browser = await chromium.launch({ executablePath: findChromium() });

  /** Opens the app in a new browser context: signed in with `role`, or signed out for null. */
  async function openPage(role, contextOptions = {}) {
    const client = role && (await server.signIn(role));
    const session = client && {
      serverAddress: server.address,
      token: client.token,
      account: client.user,
    };
    const localStorage = session
      ? [
          { name: 'keystore/session', value: JSON.stringify(session) },
          { name: 'storage/serverAddress', value: server.address },
        ]
      : [];
    const context = await browser.newContext({
      viewport: PHONE_VIEWPORT,
      locale: 'en-IN',
      storageState: {
        cookies: [],
        origins: [{ origin: pageServer.url, localStorage }],
      },
      ...contextOptions,
    });
    const page = await context.newPage();
    const consoleMessages = [];
    page.on('pageerror', error => consoleMessages.push(error.stack));
    page.on('console', message => {
      if (
        ['warning', 'error'].includes(message.type()) &&
        !message.text().startsWith('Failed to load resource')
      ) {
        consoleMessages.push(message.text());
      }
    });
    await page.goto(pageServer.url);
    return { page, client, server, consoleMessages, ...createActions(page) };
  }

  async function stop() {
    await browser.close();
    pageServer.stop();
    await testServer.stop();
  }

  return { server, openPage, stop };
}

// A name matches whole, or as a regular expression. Of several matches the last is on top.
function createActions(page) {
  const find = (role, name) =>
    page.getByRole(role, { name, exact: true }).last();
  return {
    find,
    press: (name, role = 'button') => find(role, name).click(),
    fill: (label, text) =>
      page.getByLabel(label, { exact: true }).last().fill(text),
    waitForText: text =>
      page.getByText(text).filter({ visible: true }).last().waitFor(),
    async openModule(name) {
      await page.getByRole('tab').last().click();
      await find('menuitem', new RegExp(`^${name}`)).click();
    },
  };
}

module.exports = { startPreview };
