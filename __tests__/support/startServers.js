const { startTestServer } = require('../../dev/testServer');

// Each Jest worker gets a server and a database of its own.
module.exports = async ({ maxWorkers }) => {
  // A phone far from the trust's zone shows any date that is computed in the wrong one.
  process.env.TZ = 'America/Los_Angeles';
  globalThis.testServers = await Promise.all(
    Array.from({ length: maxWorkers }, startTestServer),
  );
  process.env.TEST_SERVER_ADDRESSES = globalThis.testServers
    .map(server => server.address)
    .join(' ');
};
