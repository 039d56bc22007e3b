// Starts the server, Metro for the phone, and the browser preview. Ctrl-C stops them all.
const { spawnSync } = require('node:child_process');
const concurrently = require('concurrently');

const { startPageServer } = require('../preview/pageServer');
const { PYTHON_PATH, SERVER_DIRECTORY } = require('./serverPaths');

const PORTS = { server: 8000, metro: 8081, previewMetro: 8082, preview: 8080 };

function checkServerPackages() {
  const { status } = spawnSync(PYTHON_PATH, ['-c', 'import fastapi, nyas']);
  if (status !== 0) {
    console.error(
      "The server's packages are missing. Run: poetry -P server install",
    );
    process.exit(1);
  }
}

function prepareDatabase() {
  const { status } = spawnSync(PYTHON_PATH, ['-m', 'dev.database'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

async function startDevelopment() {
  checkServerPackages();
  prepareDatabase();
  const serverAddress = `http://127.0.0.1:${PORTS.server}`;
  const page = await startPageServer({
    port: PORTS.preview,
    serverAddress,
    bundleUrl: `http://127.0.0.1:${PORTS.previewMetro}/dev/index.bundle?platform=web&dev=true&lazy=false`,
  });
  console.log(
    `Preview  ${page.url}\nServer   ${serverAddress}\nMetro    http://127.0.0.1:${PORTS.metro}`,
  );
  console.log('Sign-in codes print here. Ctrl-C stops everything.\n');

  const startMetro = 'react-native start --host 127.0.0.1 --no-interactive';
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: `.venv/bin/python -m dev.serve --port ${PORTS.server}`,
        cwd: SERVER_DIRECTORY,
      },
      { name: 'metro', command: `${startMetro} --port ${PORTS.metro}` },
      {
        name: 'preview',
        command: `${startMetro} --port ${PORTS.previewMetro} --config dev/metro.config.js`,
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => {
    process.exitCode = 1;
  });
  page.stop();
}

startDevelopment();
