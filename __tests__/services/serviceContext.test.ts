import { createServiceContext } from '../../src/services/serviceContext';
import { createFakeDevice } from '../support/fakeDevice';

function createHttpClient() {
  return createServiceContext({
    device: createFakeDevice(),
    apiUrl: 'https://api.example.com',
  }).httpClient;
}

it('limits a request to 15 seconds', () => {
  expect(createHttpClient().defaults.timeout).toBe(15_000);
});

it('repeats the key of a list parameter and omits null parameters', () => {
  const url = createHttpClient().getUri({
    url: '/auctions',
    params: { make: ['Honda', 'TVS'], minYear: null },
  });

  expect(url).toBe('https://api.example.com/auctions?make=Honda&make=TVS');
});
