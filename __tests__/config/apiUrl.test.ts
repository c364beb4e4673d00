import { resolveApiUrl } from '../../src/config/apiUrl';

it('uses the local server in a debug build', () => {
  const apiUrl = resolveApiUrl({ isDebugBuild: true, releaseApiUrl: '' });

  expect(apiUrl).toBe('http://localhost:8000');
});

it('uses releaseApiUrl without its trailing slash in a release build', () => {
  const apiUrl = resolveApiUrl({
    isDebugBuild: false,
    releaseApiUrl: 'https://api.example.com/',
  });

  expect(apiUrl).toBe('https://api.example.com');
});

it.each(['', 'http://api.example.com', 'api.example.com', 'https://'])(
  'rejects the releaseApiUrl "%s" in a release build',
  releaseApiUrl => {
    expect(() => resolveApiUrl({ isDebugBuild: false, releaseApiUrl })).toThrow(
      'must be an https URL',
    );
  },
);
