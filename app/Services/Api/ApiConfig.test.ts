import { createReleaseApiConfig } from './ApiConfig';

test.each([undefined, '', 'http://api.example.com'])('a release refuses the address %j', (url) => {
  expect(() => createReleaseApiConfig(url)).toThrow('EXPO_PUBLIC_API_URL must start with https://');
});

test('drops a trailing slash', () => {
  expect(createReleaseApiConfig('https://example.com/api/').baseUrl).toBe(
    'https://example.com/api',
  );
});
