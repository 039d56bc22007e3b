const { once } = require('node:events');
const fs = require('node:fs');
const http = require('node:http');

function buildPage(bundleUrl, serverAddress) {
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Nyas preview</title>
<style>html, body, #root { height: 100%; margin: 0; overflow: clip } #root { display: flex }</style>
<div id="root"></div>
<script>window.NYAS_SERVER_ADDRESS = ${JSON.stringify(serverAddress)}</script>
<script src="/pdf.js"></script>
<script src="/pdf.worker.js"></script>
<script src="${bundleUrl}"></script>`;
}

/** Serves the preview's page, with the bundle from Metro (`bundleUrl`) or from `bundlePath`. */
async function startPageServer({
  port = 0,
  serverAddress,
  bundleUrl = '/bundle.js',
  bundlePath,
}) {
  const scriptPaths = {
    '/bundle.js': bundlePath,
    '/pdf.js': require.resolve('pdfjs-dist/build/pdf.min.js'),
    '/pdf.worker.js': require.resolve('pdfjs-dist/build/pdf.worker.min.js'),
  };
  const server = http.createServer((request, response) => {
    const scriptPath = scriptPaths[request.url];
    response.setHeader(
      'Content-Type',
      `text/${scriptPath ? 'javascript' : 'html'}; charset=utf-8`,
    );
    response.end(
      scriptPath
        ? fs.readFileSync(scriptPath)
        : buildPage(bundleUrl, serverAddress),
    );
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close(),
  };
}

module.exports = { startPageServer };
