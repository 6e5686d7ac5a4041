import { once } from 'node:events';
import { createServer } from 'node:http';
import houseBanner from '../../ad-endpoint/banner.json';
import { HttpAdProvider } from './HttpAdProvider';

let server;

/** Starts a loopback server and returns its address. */
async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}/banner.json`;
}

async function loadFromResponse(status, body) {
  const url = await startServer((_, response) => {
    response.writeHead(status);
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  return new HttpAdProvider(url).loadBanner();
}

function replacePathData(data) {
  return { ...houseBanner, artwork: { ...houseBanner.artwork, paths: [{ data }] } };
}

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

test('loads the house banner', async () => {
  expect(await loadFromResponse(200, houseBanner)).toEqual(houseBanner);
});

test('accepts an HTTPS link', async () => {
  const banner = { ...houseBanner, linkUrl: 'https://example.org/lab?from=banner' };

  expect(await loadFromResponse(200, banner)).toEqual(banner);
});

test.each([
  ['status 204', 204, ''],
  ['status 500', 500, houseBanner],
  ['an empty body', 200, ''],
  ['a body that is not JSON', 200, '<html>'],
  ['a body without Japanese', 200, { ...houseBanner, text: { en: houseBanner.text.en } }],
  ['a body over 256 KB', 200, JSON.stringify(houseBanner).padEnd(256 * 1024 + 1)],
  ['an HTTP link', 200, { ...houseBanner, linkUrl: 'http://example.org/' }],
  ['a link to another scheme', 200, { ...houseBanner, linkUrl: 'tel:0' }],
  ['artwork with a non-finite coordinate', 200, replacePathData('M0 0LNaN 1')],
  ['artwork with a missing coordinate', 200, replacePathData('M0 0C1 2 3')],
])('has no banner after %s', async (_, status, body) => {
  expect(await loadFromResponse(status, body)).toBeNull();
});

test('has no banner when the connection is refused', async () => {
  const url = await startServer(() => undefined);
  await once(server.close(), 'close');

  expect(await new HttpAdProvider(url).loadBanner()).toBeNull();
});

test.each([
  ['never answers', () => undefined],
  ['never finishes the body', (_, response) => response.write('{')],
])('has no banner when the server %s', async (_, handleRequest) => {
  expect(await new HttpAdProvider(await startServer(handleRequest), 100).loadBanner()).toBeNull();
});

test('makes no request without an endpoint', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await new HttpAdProvider('').loadBanner();

  expect(fetchSpy).not.toHaveBeenCalled();
});

test('the request carries nothing about the user, also after the server sets a cookie', async () => {
  const requests = [];
  const url = await startServer((request, response) => {
    requests.push({ url: request.url, ...request.headers });
    response.setHeader('Set-Cookie', 'id=1').end(JSON.stringify(houseBanner));
  });
  const provider = new HttpAdProvider(url);

  await provider.loadBanner();
  await provider.loadBanner();

  const transportHeaders = {
    host: expect.any(String),
    connection: expect.any(String),
    'accept-encoding': expect.any(String),
    'sec-fetch-mode': 'cors',
  };
  expect(requests[1]).toEqual({
    url: '/banner.json',
    accept: 'application/json',
    'accept-language': '*',
    'user-agent': 'ElectromagnetismLab',
    ...transportHeaders,
  });
});
