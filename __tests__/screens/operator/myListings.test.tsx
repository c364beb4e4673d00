import { screen } from '@testing-library/react-native';

import { SEARCH_DEBOUNCE_MS } from '../../../src/hooks/forms/useDebouncedSearch';
import type { Listing } from '../../../src/services/generatedApi';
import { buildAuction, buildListing } from '../../support/factories/auctions';
import { buildPage } from '../../support/factories/pages';
import { buildOperator, buildPartner } from '../../support/factories/partners';
import { FakeApi } from '../../support/FakeApi';
import { renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/timers';
import {
  pressButton,
  pressRadio,
  pressTab,
  typeText,
} from '../../support/userActions';

const CANCEL_ROUTE = 'POST /auctions/*/cancel';

async function renderListings(...listings: Listing[]) {
  const fakeApi = new FakeApi();
  fakeApi.setResponse('GET /listings', buildPage(listings));
  const context = await renderApp({ partner: buildOperator(), fakeApi });
  await pressTab('My listings');
  return context;
}

function getLastParams(fakeApi: FakeApi): unknown {
  return fakeApi.getRequests('GET /listings').at(-1)?.params;
}

describe('filters', () => {
  it("requests the operator's own listings of the chosen status", async () => {
    const { fakeApi } = await renderListings();

    await pressRadio('Scheduled');

    expect(getLastParams(fakeApi)).toMatchObject({
      status: 'scheduled',
      allOperators: false,
    });
  });

  it('can include all operators', async () => {
    const { fakeApi } = await renderListings();

    await pressButton('Show all operators');

    expect(getLastParams(fakeApi)).toMatchObject({ allOperators: true });
  });

  it('reports a search without matches', async () => {
    const { fakeApi } = await renderListings();

    await typeText('Search listings', ' pulsar ');
    await advanceTime(SEARCH_DEBOUNCE_MS);

    expect(getLastParams(fakeApi)).toMatchObject({ search: 'pulsar' });
    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});

it.each([
  [{ status: 'scheduled' }, ['Cancel', 'Edit']],
  [{ status: 'live' }, ['Cancel']],
  [{ status: 'closed', canRelist: true }, ['Relist']],
  [{ status: 'closed', canRelist: false }, []],
] as const)(
  'offers a listing with %j the actions %j',
  async (fields, expectedActions) => {
    await renderListings(buildListing(fields));

    const actions = ['Cancel', 'Edit', 'Relist'].filter(action =>
      screen.queryByText(action),
    );

    expect(actions).toEqual(expectedActions);
  },
);

it('calls the winner of a closed listing', async () => {
  const winner = buildPartner({ phone: '9000000123' });
  const { device } = await renderListings(
    buildListing({ status: 'closed', saleStatus: 'payment_due', winner }),
  );

  await pressButton(`Call ${winner.fullName}`);

  expect(device.linking.openUrl).toHaveBeenCalledWith('tel:+919000000123');
});

describe('cancellation', () => {
  async function openDialog() {
    const context = await renderListings(
      buildListing({ highestBid: 60_000, bidCount: 14 }),
    );
    await pressButton('Cancel Royal Enfield Classic 350');
    return context;
  }

  it('states the consequences', async () => {
    await openDialog();

    expect(
      screen.getByText(/All 14 bids on the Classic 350 become void/),
    ).toBeOnTheScreen();
  });

  it('sends the reason', async () => {
    const { fakeApi } = await openDialog();
    fakeApi.setResponse(CANCEL_ROUTE, buildAuction({ status: 'cancelled' }));
    await typeText('Reason (optional)', 'Seller withdrew');

    await pressButton('Cancel auction');

    expect(fakeApi.getRequests(CANCEL_ROUTE)).toMatchObject([
      { body: { reason: 'Seller withdrew' } },
    ]);
  });

  it("shows the server's error", async () => {
    const { fakeApi } = await openDialog();
    const message = 'This auction has already closed.';
    fakeApi.setError(CANCEL_ROUTE, { status: 409, code: 'conflict', message });

    await pressButton('Cancel auction');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
