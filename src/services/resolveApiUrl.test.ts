import { resolveApiUrl } from './resolveApiUrl';

test('removes a trailing slash', () => {
  expect(resolveApiUrl('https://danji.example/', { requiresHttps: true })).toBe(
    'https://danji.example',
  );
});

test('accepts HTTP in a debug build', () => {
  expect(resolveApiUrl('http://localhost:8000', { requiresHttps: false })).toBe(
    'http://localhost:8000',
  );
});

test.each([undefined, '', 'danji.example', 'http://danji.example'])(
  'refuses %j in a release build',
  value => {
    expect(() => resolveApiUrl(value, { requiresHttps: true })).toThrow(
      'API_URL must start with https://',
    );
  },
);
