import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { createBackendClient } from './createBackendClient.js';

let server;

async function startClient(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createBackendClient(`http://127.0.0.1:${server.address().port}/`);
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('posts JSON to the path and resolves to the response body', async () => {
  const client = await startClient(async (request, response) => {
    response.end(JSON.stringify({ url: request.url, body: await json(request) }));
  });
  await expect(client.post('/sbar', { bed: '2' })).resolves.toEqual({
    url: '/sbar',
    body: { bed: '2' },
  });
});

test.each([
  ['{"error":{"code":"RECORD_TOO_LONG"}}', 'RECORD_TOO_LONG'],
  ['<html>Bad gateway</html>', 'UNREACHABLE'],
])('the error body %s gives the code %s', async (body, expectedCode) => {
  const client = await startClient((request, response) => response.writeHead(502).end(body));
  await expect(client.post('/sbar', {})).rejects.toMatchObject({ code: expectedCode });
});

test('aborting a request that gets no response rejects it', async () => {
  const abortController = new AbortController();
  const client = await startClient(() => abortController.abort());
  await expect(client.post('/sbar', {}, { signal: abortController.signal })).rejects.toMatchObject({
    code: 'UNREACHABLE',
  });
});
