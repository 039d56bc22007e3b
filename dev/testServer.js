// Starts and controls the dev server on a temporary database, for tests and screenshots.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const readline = require('node:readline');

const { PYTHON_PATH, SERVER_DIRECTORY } = require('./scripts/serverPaths');

async function startTestServer() {
  const child = spawn(
    PYTHON_PATH,
    ['-m', 'dev.serve', '--temporary', '--port', '0'],
    {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const address = await new Promise((resolve, reject) => {
    child.once('error', reject);
    child.once('exit', code =>
      reject(new Error(`The test server exited with code ${code}`)),
    );
    readline.createInterface(child.stdout).on('line', line => {
      if (line.startsWith('Server: ')) {
        resolve(line.slice('Server: '.length));
      } else if (!line.startsWith('Mail to ')) {
        console.log(line);
      }
    });
  });
  async function stop() {
    child.kill();
    await once(child, 'exit');
  }
  return { address, stop };
}

/** A JSON client that throws on an error status. */
function createClient(address, token) {
  async function send(method, path, body) {
    const response = await fetch(address + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  }
  return {
    address,
    token,
    get: path => send('GET', path),
    post: (path, body) => send('POST', path, body),
    put: (path, body) => send('PUT', path, body),
    patch: (path, body) => send('PATCH', path, body),
    delete: path => send('DELETE', path),
    /** Returns a client signed in with `role`, whose account is `user`. */
    async signIn(role, email) {
      const session = await send('POST', '/dev/sessions', { role, email });
      return { ...createClient(address, session.token), user: session.user };
    },
    async readLastCode() {
      const messages = await send('GET', '/dev/mail');
      return messages.at(-1).text.match(/\d{6,}/)[0];
    },
  };
}

module.exports = { createClient, startTestServer };
