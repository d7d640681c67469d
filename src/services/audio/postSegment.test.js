import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { encodeWav } from '../../domain/audio/wav.js';
import { createBackendClient } from '../createBackendClient.js';
import { postSegment } from './postSegment.js';

const SEGMENT = { samples: new Int16Array(8000).fill(7), sampleRate: 16000 };

let server, client, receivedRequest, responseBody;

beforeEach(async () => {
  responseBody = '{"text":" Denies pain. "}';
  server = createServer(async (request, response) => {
    const contentType = request.headers['content-type'];
    receivedRequest = { url: request.url, contentType, body: await buffer(request) };
    response.setHeader('connection', 'close').end(responseBody);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  client = createBackendClient(`http://127.0.0.1:${server.address().port}`);
});

afterEach(() => once(server.close(), 'close'));

test('resolves to the trimmed text', async () => {
  expect(await postSegment(client, SEGMENT)).toBe('Denies pain.');
});

test('posts the WAV bytes', async () => {
  await postSegment(client, SEGMENT);
  expect(receivedRequest).toEqual({
    url: '/transcribe',
    contentType: 'audio/wav',
    body: Buffer.from(encodeWav(SEGMENT)),
  });
});

test('pads a very short segment to 200 ms', async () => {
  await postSegment(client, { samples: Int16Array.of(7), sampleRate: 16000 });
  expect(receivedRequest.body).toHaveLength(44 + 3200 * 2);
});

test("rejects a captive portal's HTML response", async () => {
  responseBody = '<html>Sign in</html>';
  await expect(postSegment(client, SEGMENT)).rejects.toMatchObject({ code: 'UNREACHABLE' });
});
