import { screen } from '@testing-library/react-native';

import type {
  AuctionSummary,
  MyBidsSection,
} from '../../../src/services/generatedApi';
import { disconnectNetwork } from '../../support/connectivity';
import {
  buildAuction,
  buildAuctionEvent,
} from '../../support/factories/auctions';
import { buildPage } from '../../support/factories/pages';
import { FakeApi } from '../../support/FakeApi';
import { getCurrentRoute, renderApp } from '../../support/renderApp';
import { advanceTime, getTestTime } from '../../support/timers';
import {
  pressButton,
  pressRadio,
  pressTab,
  pullToRefresh,
} from '../../support/userActions';

type Sections = Partial<Record<MyBidsSection, AuctionSummary[]>>;

const leadingAuction = buildAuction({
  myBidStatus: 'leading',
  myTopBid: 50_000,
  highestBid: 50_000,
});
const outbidAuction = buildAuction({
  ...leadingAuction,
  myBidStatus: 'outbid',
  highestBid: 51_000,
});
const wonAuction = buildAuction({
  ...leadingAuction,
  status: 'closed',
  closedAt: getTestTime(-60),
  myBidStatus: 'won',
});
const lostAuction = buildAuction({
  ...wonAuction,
  myBidStatus: 'lost',
  highestBid: 51_000,
});

function setSections(fakeApi: FakeApi, sections: Sections) {
  fakeApi.setResponse('GET /bids/mine', ({ params }) =>
    buildPage(sections[params.status as MyBidsSection]),
  );
  fakeApi.setResponse('GET /bids/mine/counts', {
    leading: sections.leading?.length ?? 0,
    outbid: sections.outbid?.length ?? 0,
    won: sections.won?.length ?? 0,
    lost: sections.lost?.length ?? 0,
  });
}

async function renderMyBids(sections: Sections) {
  const fakeApi = new FakeApi();
  setSections(fakeApi, sections);
  const context = await renderApp({ fakeApi });
  await pressTab(/My Bids/);
  return context;
}

function getSelectedSection() {
  return screen.getByRole('radio', { checked: true });
}

describe('sections', () => {
  it('shows no sections before the first bid', async () => {
    await renderMyBids({});

    expect(screen.getByText("You haven't bid yet")).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  it('offers Retry when the counts fail to load', async () => {
    const fakeApi = new FakeApi();
    fakeApi.setTimeoutError('GET /bids/mine/counts');
    await renderApp({ fakeApi });

    await pressTab(/My Bids/);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it.each([
    ['Outbid 1', { leading: [leadingAuction], outbid: [outbidAuction] }],
    ['Leading 1', { leading: [leadingAuction], won: [wonAuction] }],
    ['Won 1', { won: [wonAuction], lost: [lostAuction] }],
    ['Lost 1', { lost: [lostAuction] }],
  ])(
    'opens on "%s" when no section is more urgent',
    async (expected, sections) => {
      await renderMyBids(sections);

      expect(getSelectedSection()).toHaveAccessibleName(expected);
    },
  );

  it('explains an empty section', async () => {
    await renderMyBids({ leading: [leadingAuction] });

    await pressRadio('Won 0');

    expect(screen.getByText('No wins yet')).toBeOnTheScreen();
  });

  it('keeps the selected section when a pull changes the counts', async () => {
    const { fakeApi } = await renderMyBids({ leading: [leadingAuction] });
    setSections(fakeApi, { outbid: [outbidAuction] });

    await pullToRefresh();

    expect(getSelectedSection()).toHaveAccessibleName('Leading 0');
  });

  it('returns to Outbid on arrival from another tab', async () => {
    await renderMyBids({ outbid: [outbidAuction], won: [wonAuction] });
    await pressRadio('Won 1');
    await pressTab('Auctions');

    await pressTab(/My Bids/);

    expect(getSelectedSection()).toHaveAccessibleName('Outbid 1');
  });

  it('leaves an empty section when the tab is pressed again', async () => {
    await renderMyBids({ outbid: [outbidAuction] });
    await pressRadio('Leading 0');

    await pressTab(/My Bids/);

    expect(getSelectedSection()).toHaveAccessibleName('Outbid 1');
  });

  it('updates the counts when a countdown ends', async () => {
    const { fakeApi } = await renderMyBids({
      leading: [{ ...leadingAuction, endAt: getTestTime(5) }],
    });
    setSections(fakeApi, { won: [wonAuction] });

    await advanceTime(6_000);

    expect(screen.getByText('Won 1')).toBeOnTheScreen();
  });
});

describe('rows', () => {
  it("shows the partner's top bid and the highest bid", async () => {
    await renderMyBids({ outbid: [outbidAuction] });

    expect(screen.getByText('₹50,000')).toBeOnTheScreen();
    expect(screen.getByText('₹51,000')).toBeOnTheScreen();
  });

  it.each([
    [/Classic 350/, 'AuctionDetail', undefined, { won: [wonAuction] }],
    ['View purchase', 'Sale', undefined, { won: [wonAuction] }],
    ['Bid again', 'AuctionDetail', 'single', { outbid: [outbidAuction] }],
    ['Auto-bid', 'AuctionDetail', 'proxy', { leading: [leadingAuction] }],
    [
      /^Change/,
      'AuctionDetail',
      'proxy',
      { leading: [{ ...leadingAuction, myMaximumAmount: 60_000 }] },
    ],
  ])('leads from %s to %s', async (buttonName, name, bidMode, sections) => {
    await renderMyBids(sections);

    await pressButton(buttonName);

    expect(getCurrentRoute()).toEqual({
      name,
      params: { auctionId: 'auction-1', bidMode },
    });
  });

  it("shows the maximum of the partner's proxy bid", async () => {
    await renderMyBids({
      leading: [{ ...leadingAuction, myMaximumAmount: 60_000 }],
    });

    expect(screen.getByText(/₹60,000/)).toBeOnTheScreen();
  });

  it("raises the partner's top bid when their proxy bid answers a competing bid", async () => {
    const { realtime } = await renderMyBids({
      leading: [{ ...leadingAuction, myMaximumAmount: 60_000 }],
    });

    await realtime.sendEvent(buildAuctionEvent('bid', { highestBid: 52_500 }));

    expect(screen.getAllByText('₹52,500')).toHaveLength(2);
  });

  it('marks a cancelled auction under Lost with its reason', async () => {
    const cancelledAuction = buildAuction({
      ...lostAuction,
      status: 'cancelled',
      myBidStatus: 'void',
      cancellationReason: 'Seller withdrew',
    });

    await renderMyBids({ lost: [cancelledAuction] });

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
    expect(screen.getByText(/Reason: Seller withdrew/)).toBeOnTheScreen();
  });

  it('disables "Bid again" while offline', async () => {
    const context = await renderMyBids({ outbid: [outbidAuction] });

    await disconnectNetwork(context);

    expect(screen.getByRole('button', { name: 'Bid again' })).toBeDisabled();
  });
});
