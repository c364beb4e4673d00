import { fireEvent, screen } from '@testing-library/react-native';

import { TOP_UP_POLLING_INTERVAL_MS } from '../../../src/config/topUps';
import { buildTopUp, buildWallet } from '../../support/factories/wallet';
import { getCurrentRoute, navigateTo } from '../../support/renderApp';
import { renderWallet } from '../../support/renderWallet';
import { API_URL } from '../../support/testContext';
import { advanceTime, flushUpdates } from '../../support/timers';
import { pressButton, pressTab } from '../../support/userActions';

const UPI_URL = 'upi://pay?pa=motoboli@bank&am=10000';
const SPINNER_LABEL = 'Loading the payment page';

async function renderCheckout() {
  const context = await renderWallet();
  await pressTab('Auctions');
  await navigateTo('AddFunds');
  await pressButton('Pay ₹10,000');
  return context;
}

async function fireWebViewEvent(eventName: string, url?: string) {
  fireEvent(screen.getByTestId('checkout-web-view'), eventName, url);
  await flushUpdates();
}

it('shows a spinner while the page loads', async () => {
  await renderCheckout();

  expect(screen.getByLabelText(SPINNER_LABEL)).toBeOnTheScreen();
});

it('removes the spinner when the page has loaded', async () => {
  await renderCheckout();

  await fireWebViewEvent('navigate', buildTopUp().checkoutUrl);

  expect(screen.queryByLabelText(SPINNER_LABEL)).not.toBeOnTheScreen();
});

it('reloads the page with Retry after a load error', async () => {
  await renderCheckout();
  await fireWebViewEvent('loadError');

  await pressButton('Retry');

  expect(screen.getByTestId('checkout-web-view')).toBeOnTheScreen();
});

it("shows the server's status in Wallet after the return page", async () => {
  const { fakeApi } = await renderCheckout();
  fakeApi.setResponse(
    'GET /wallet',
    buildWallet({ latestTopUp: buildTopUp() }),
  );

  await fireWebViewEvent('navigate', `${API_URL}/checkout/return?status=paid`);

  expect(screen.getByText('Top-up of ₹10,000 is pending')).toBeOnTheScreen();
});

it('returns to Wallet when the top-up gets a result', async () => {
  const { fakeApi } = await renderCheckout();

  fakeApi.setResponse('GET /top-ups/*', buildTopUp({ status: 'success' }));
  await advanceTime(TOP_UP_POLLING_INTERVAL_MS);

  expect(getCurrentRoute().name).toBe('Wallet');
});

it('returns to Wallet when it is closed early', async () => {
  await renderCheckout();

  await pressButton('Close payment');

  expect(getCurrentRoute().name).toBe('Wallet');
});

it('passes a UPI link to the OS', async () => {
  const { device } = await renderCheckout();

  await fireWebViewEvent('externalLink', UPI_URL);

  expect(device.linking.openUrl).toHaveBeenCalledWith(UPI_URL);
  expect(screen.queryByText('No UPI app found')).not.toBeOnTheScreen();
});

it('says when no app handles a UPI link', async () => {
  const { device } = await renderCheckout();
  device.linking.openUrl.mockResolvedValueOnce(false);

  await fireWebViewEvent('externalLink', UPI_URL);

  expect(screen.getByText('No UPI app found')).toBeOnTheScreen();
});
