import { screen, within } from '@testing-library/react-native';

import {
  AUCTION_ROUTE,
  BID_ROUTE,
  buildAuctionWithBid,
  buildLeadingAuction,
  renderAuctionDetail,
  reviewAndConfirmBid,
  reviewBid,
} from '../../support/auctionDetail';
import { buildNotification } from '../../support/factories/notifications';
import { renderBidSheet } from '../../support/renderBidSheet';
import { advanceTime } from '../../support/timers';
import { pressButton, pressRadio, typeText } from '../../support/userActions';

describe('amount step', () => {
  it('starts at the minimum next bid', async () => {
    await renderBidSheet(buildAuctionWithBid(51_000));

    expect(screen.getByLabelText('Bid amount')).toHaveDisplayValue('₹51,500');
    expect(screen.getByText('Minimum next bid ₹51,500')).toBeOnTheScreen();
  });

  it('shows the deposit and the available balance', async () => {
    await renderBidSheet();

    await typeText('Bid amount', '60001');

    expect(screen.getByText('₹6,001')).toBeOnTheScreen();
    expect(screen.getByText('₹50,000')).toBeOnTheScreen();
  });

  it('adds a quick increment to the minimum', async () => {
    await renderBidSheet();

    await pressRadio('+2,000');

    expect(screen.getByLabelText('Bid amount')).toHaveDisplayValue('₹52,000');
  });

  it("steps by the auction's increment", async () => {
    await renderBidSheet();

    await pressButton('Increase by ₹500');

    expect(screen.getByLabelText('Bid amount')).toHaveDisplayValue('₹50,500');
  });

  it.each([
    ['49,000', 'Minimum bid ₹50,000'],
    ['52,000.50', /whole rupees/],
    ['1,00,00,001', /₹1,00,00,000/],
  ])('keeps %s in the field and shows its error', async (text, error) => {
    await renderBidSheet();
    await typeText('Bid amount', text);

    await pressButton('Review bid');

    expect(screen.getByText(error)).toBeOnTheScreen();
    expect(screen.getByLabelText('Bid amount')).toHaveDisplayValue(`₹${text}`);
  });

  it('keeps the amount when the price passes it', async () => {
    const fakeApi = await renderBidSheet();
    fakeApi.setResponse(AUCTION_ROUTE, buildAuctionWithBid(52_000));

    await advanceTime(3_000);

    expect(screen.getByLabelText('Bid amount')).toHaveDisplayValue('₹50,000');
    expect(screen.getByText('Minimum bid ₹52,500')).toBeOnTheScreen();
  });

  it('tells the leader that a single bid is not needed', async () => {
    await renderBidSheet(buildLeadingAuction());

    expect(screen.getByText('You are already leading')).toBeOnTheScreen();
  });
});

describe('confirm step', () => {
  it('spells the amount and compares it with the market value', async () => {
    await renderBidSheet();

    await reviewBid();

    expect(screen.getByText('Fifty thousand rupees')).toBeOnTheScreen();
    expect(screen.getByText('29% below market value')).toBeOnTheScreen();
  });

  it('shows the deposit and the amount left to pay', async () => {
    await renderBidSheet();

    await reviewBid();

    expect(screen.getByText('₹5,000')).toBeOnTheScreen();
    expect(screen.getByText('₹45,000')).toBeOnTheScreen();
  });

  it('warns about an amount with an extra zero', async () => {
    await renderBidSheet();
    await typeText('Bid amount', '500000');

    await reviewBid();

    expect(screen.getByText('Check this amount')).toBeOnTheScreen();
  });

  it('submits the reviewed amount after a price change', async () => {
    const fakeApi = await renderBidSheet();
    await reviewBid();
    fakeApi.setResponse(AUCTION_ROUTE, buildAuctionWithBid(52_000));
    await advanceTime(3_000);

    await pressButton('Confirm ₹50,000');

    expect(fakeApi.getRequests(BID_ROUTE)).toMatchObject([
      { body: { amount: 50_000 } },
    ]);
  });

  it('ignores the second tap of a double tap on Review bid', async () => {
    const fakeApi = await renderBidSheet();
    await pressButton('Review bid');

    await pressButton('Confirm ₹50,000');

    expect(fakeApi.getRequests(BID_ROUTE)).toHaveLength(0);
  });

  it('changes to a risen minimum only when the partner chooses it', async () => {
    const fakeApi = await renderBidSheet();
    await reviewBid();
    fakeApi.setResponse(AUCTION_ROUTE, buildAuctionWithBid(52_000));
    await advanceTime(3_000);
    expect(screen.getByText('Confirm ₹50,000')).toBeOnTheScreen();

    await pressButton('Change my bid to ₹52,500');

    expect(screen.getByText('Confirm ₹52,500')).toBeOnTheScreen();
  });

  it('ignores a second tap on Confirm while the request is pending', async () => {
    const fakeApi = await renderBidSheet();
    fakeApi.deferResponse(BID_ROUTE);
    await reviewAndConfirmBid();

    await pressButton('Confirm ₹50,000');

    expect(fakeApi.getRequests(BID_ROUTE)).toHaveLength(1);
  });
});

describe('an outbid while the sheet is open', () => {
  const outbidAuction = buildAuctionWithBid(52_000, {
    myBidStatus: 'outbid',
    version: 3,
  });

  it('is shown in the sheet', async () => {
    const fakeApi = await renderBidSheet(buildLeadingAuction(), 'proxy');
    fakeApi.setResponse(AUCTION_ROUTE, outbidAuction);

    await advanceTime(3_000);

    expect(screen.getByText('You have been outbid')).toBeOnTheScreen();
  });

  it('is not shown when it preceded the opening', async () => {
    await renderBidSheet(outbidAuction);

    expect(screen.queryByText('You have been outbid')).not.toBeOnTheScreen();
  });

  it('is shown in the sheet for another auction too', async () => {
    const { realtime } = await renderAuctionDetail();
    const notification = buildNotification({ auctionId: 'auction-2' });
    await pressButton('Bid ₹50,000');

    await realtime.sendEvent({ type: 'notification', notification });

    const sheet = within(screen.getByLabelText('Place a bid'));
    expect(sheet.getByText(notification.message)).toBeOnTheScreen();
  });
});
