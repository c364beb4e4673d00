import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  AUCTION_ROUTE,
  BID_ROUTE,
  buildAuctionWithBid,
  buildLeadingAuction,
  PROXY_BID_ROUTE,
  reviewAndConfirmBid,
} from '../../support/auctionDetail';
import { buildAuction } from '../../support/factories/auctions';
import { renderBidSheet } from '../../support/renderBidSheet';
import { advanceTime } from '../../support/timers';
import { pressButton, typeText } from '../../support/userActions';

const OUTBID_ERROR = {
  status: 409,
  code: 'outbid',
  message: 'Another dealer bid first.',
  details: { minimumBid: 53_000 },
} as const;

describe('an accepted bid', () => {
  it('is shown and announced', async () => {
    const fakeApi = await renderBidSheet();
    fakeApi.setResponse(BID_ROUTE, { auction: buildLeadingAuction() });

    await reviewAndConfirmBid();

    expect(screen.getByText('Bid accepted')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Bid accepted\nYou are leading at ₹50,000.',
    );
  });

  it.each([
    [50_500, 'Outbid by an auto-bid'],
    [50_000, 'Matched by an auto-bid'],
  ])('that a proxy bid answers at %d reads "%s"', async (price, title) => {
    const fakeApi = await renderBidSheet();
    fakeApi.setResponse(BID_ROUTE, {
      auction: buildAuctionWithBid(price, { myBidStatus: 'outbid' }),
    });

    await reviewAndConfirmBid();

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('stops claiming the lead once a later bid takes it', async () => {
    const fakeApi = await renderBidSheet();
    fakeApi.setResponse(BID_ROUTE, { auction: buildLeadingAuction() });
    await reviewAndConfirmBid();
    fakeApi.setResponse(
      AUCTION_ROUTE,
      buildAuctionWithBid(52_000, { myBidStatus: 'outbid', version: 3 }),
    );

    await advanceTime(3_000);

    expect(screen.getByText('You have been outbid')).toBeOnTheScreen();
  });

  it('states the price and the maximum of a proxy bid', async () => {
    const fakeApi = await renderBidSheet(buildAuction(), 'proxy');
    fakeApi.setResponse(PROXY_BID_ROUTE, {
      auction: buildLeadingAuction({ myMaximumAmount: 55_000 }),
    });
    await typeText('Maximum amount', '55000');

    await reviewAndConfirmBid();

    expect(
      screen.getByText(/leading at ₹50,000.* up to ₹55,000/),
    ).toBeOnTheScreen();
  });
});

describe('a rejected bid', () => {
  it.each([
    ['too_low', /^Bid again/],
    ['outbid', /^Bid again/],
    ['insufficient_balance', 'Add Funds'],
    ['closed', 'Done'],
    ['already_leading', 'Set an auto-bid'],
    ['not_verified', 'Done'],
    ['deletion_pending', 'View deletion request'],
  ] as const)(
    'shows the message and next action for %s',
    async (code, name) => {
      const fakeApi = await renderBidSheet();
      fakeApi.setError(BID_ROUTE, {
        status: 409,
        code,
        message: 'Server message',
      });

      await reviewAndConfirmBid();

      expect(screen.getByText('Server message')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    },
  );

  it('offers the new minimum for confirmation without sending it', async () => {
    const fakeApi = await renderBidSheet();
    fakeApi.setError(BID_ROUTE, OUTBID_ERROR);
    await reviewAndConfirmBid();

    await pressButton('Bid again at ₹53,000');

    expect(screen.getByText('Confirm ₹53,000')).toBeOnTheScreen();
    expect(fakeApi.getRequests(BID_ROUTE)).toHaveLength(1);
  });

  it('keeps the typed amount', async () => {
    const fakeApi = await renderBidSheet();
    fakeApi.setError(BID_ROUTE, OUTBID_ERROR);
    await typeText('Bid amount', '51234');
    await reviewAndConfirmBid();

    await pressButton('Change amount');

    expect(screen.getByLabelText('Bid amount')).toHaveDisplayValue('₹51,234');
  });
});

describe('a bid with an unknown outcome', () => {
  it('is shown as being checked during the repeat', async () => {
    const fakeApi = await renderBidSheet();
    const firstResponse = fakeApi.deferResponse(BID_ROUTE);
    await reviewAndConfirmBid();
    fakeApi.deferResponse(BID_ROUTE);

    firstResponse.reject({
      status: 503,
      code: 'service_unavailable',
      message: 'Busy',
    });

    expect(await screen.findByText('Checking your bid')).toBeOnTheScreen();
  });

  it('is repeated exactly once, with the same key', async () => {
    const fakeApi = await renderBidSheet();
    fakeApi.setTimeoutError(BID_ROUTE);

    await reviewAndConfirmBid();
    await advanceTime(20_000);

    const [request, ...repeats] = fakeApi.getRequests(BID_ROUTE);
    expect(request?.body).toHaveProperty('idempotencyKey', expect.any(String));
    expect(repeats).toEqual([request]);
  });

  it('is not reported as failed', async () => {
    const fakeApi = await renderBidSheet();
    fakeApi.setTimeoutError(BID_ROUTE);

    await reviewAndConfirmBid();

    expect(screen.getByText('We do not know the result yet')).toBeOnTheScreen();
    expect(screen.queryByText('Bid not placed')).not.toBeOnTheScreen();
  });

  it('is accepted when a poll shows it', async () => {
    const fakeApi = await renderBidSheet();
    fakeApi.setTimeoutError(BID_ROUTE);
    await reviewAndConfirmBid();
    fakeApi.setResponse(AUCTION_ROUTE, buildLeadingAuction());

    await advanceTime(3_000);

    expect(screen.getByText('Bid accepted')).toBeOnTheScreen();
  });

  it('keeps its key on Retry', async () => {
    const fakeApi = await renderBidSheet();
    fakeApi.setTimeoutError(BID_ROUTE);
    await reviewAndConfirmBid();
    await advanceTime(3_000);

    await pressButton('Retry');

    const [request, ...repeats] = fakeApi.getRequests(BID_ROUTE);
    expect(repeats).toEqual([request, request]);
  });
});
