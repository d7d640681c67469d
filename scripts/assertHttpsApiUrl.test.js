import { assertHttpsApiUrl } from './assertHttpsApiUrl.cjs';

test('accepts an https URL', () => {
  expect(() => assertHttpsApiUrl('https://wardbrief.example/api')).not.toThrow();
});

test.each([undefined, '', 'https://', 'wardbrief.example', 'http://wardbrief.example'])(
  'rejects %p with a message that names the variable',
  (apiUrl) => {
    expect(() => assertHttpsApiUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
