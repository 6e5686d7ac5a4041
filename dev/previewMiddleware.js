const { readFileSync } = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');

const BUNDLE_URL = '/dev/preview.bundle?platform=web&dev=true';

/** Adds the preview page and the local ad endpoint to Metro's server, whose `/` belongs to the React Native CLI. */
function createPreviewMiddleware(metroMiddleware, defaultPort) {
  const { port = defaultPort } = parseArgs({ options: { port: { type: 'string' } }, strict: false }).values;
  console.log(`Preview: http://localhost:${port}/preview`);

  return (request, response, next) => {
    const [pathname] = request.url.split('?');
    if (pathname === '/preview') {
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(
        readFileSync(path.join(__dirname, 'index.html'), 'utf8').replace('preview.js', BUNDLE_URL),
      );
    } else if (pathname === '/ad-endpoint/banner.json') {
      response.setHeader('Content-Type', 'application/json');
      response.end(readFileSync(path.join(__dirname, '..', pathname)));
    } else {
      metroMiddleware(request, response, next);
    }
  };
}

module.exports = { createPreviewMiddleware };
