import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import type { SaleDetail } from '../../../src/services/generatedApi';
import { buildSale } from '../../support/factories/bids';
import { FakeApi } from '../../support/FakeApi';
import {
  getCurrentRoute,
  navigateTo,
  renderApp,
} from '../../support/renderApp';
import { API_URL } from '../../support/testContext';
import { getTestTime, TEST_TIME } from '../../support/timers';
import { pressButton } from '../../support/userActions';

async function openSale(fakeApi: FakeApi) {
  const context = await renderApp({ fakeApi });
  await navigateTo('Sale', { auctionId: 'auction-1' });
  return context;
}

function renderSale(overrides?: Partial<SaleDetail>) {
  const fakeApi = new FakeApi();
  fakeApi.setResponse('GET /sales/auction-1', buildSale(overrides));
  return openSale(fakeApi);
}

it('shows the price, the settled deposit and the amount left to pay', async () => {
  await renderSale({ price: 41_000, deposit: 4_100, balance: 36_900 });

  expect(screen.getByText('₹41,000')).toBeOnTheScreen();
  expect(screen.getByText('−₹4,100')).toBeOnTheScreen();
  expect(screen.getByText('₹36,900')).toBeOnTheScreen();
});

it('says when the deposit covers the price', async () => {
  await renderSale({ price: 1_500, deposit: 1_500, balance: 0 });

  expect(screen.getByText(/Your deposit covers the price/)).toBeOnTheScreen();
});

it('shows nothing left to pay once the sale is paid', async () => {
  await renderSale({ status: 'paid', paidAt: TEST_TIME });

  expect(screen.getByText('Ready to collect')).toBeOnTheScreen();
  expect(screen.getByText('₹0')).toBeOnTheScreen();
});

it('shows when the vehicle was collected', async () => {
  await renderSale({
    status: 'collected',
    paidAt: TEST_TIME,
    finishedAt: getTestTime(1_800),
  });

  expect(screen.getAllByRole('listitem').at(-1)).toHaveTextContent(
    /Vehicle collected.*Today, 4:30 pm/,
  );
});

it('asks for no payment after a forfeit', async () => {
  await renderSale({ status: 'forfeited', finishedAt: TEST_TIME });

  expect(screen.getByText(/the deposit is kept/)).toBeOnTheScreen();
  expect(screen.queryByText('Left to pay')).not.toBeOnTheScreen();
});

it('says that a refunded deposit is in the wallet', async () => {
  await renderSale({ status: 'refunded', finishedAt: TEST_TIME });

  expect(
    screen.getByText('Your deposit is back in your wallet.'),
  ).toBeOnTheScreen();
});

it('says that a paid balance is refunded separately', async () => {
  await renderSale({
    status: 'refunded',
    paidAt: TEST_TIME,
    finishedAt: TEST_TIME,
  });

  expect(
    screen.getByText(/return the other ₹45,000 separately/),
  ).toBeOnTheScreen();
});

it('loads the thumbnail of the cover photo, not its full-size file', async () => {
  await renderSale();

  expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(
    `${API_URL}/media/photo-thumb.jpg`,
  );
});

it("calls the platform's number", async () => {
  const { device } = await renderSale({ supportPhone: '9000000001' });

  await pressButton('Call the auction team');

  expect(device.linking.openUrl).toHaveBeenCalledWith('tel:+919000000001');
});

it('opens the auction from the vehicle name', async () => {
  await renderSale();

  await pressButton(/Royal Enfield Classic 350/);

  expect(getCurrentRoute().name).toBe('AuctionDetail');
});

it('shows a skeleton during the first load', async () => {
  const fakeApi = new FakeApi();
  fakeApi.deferResponse('GET /sales/*');

  await openSale(fakeApi);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});
