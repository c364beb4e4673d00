import type * as Api from '../../src/services/generatedApi';
import { buildAuction } from './factories/auctions';
import { buildPage } from './factories/pages';
import { buildQueueCounts } from './factories/requests';
import { buildWallet } from './factories/wallet';
import type { Route } from './FakeApi';
import { TEST_TIME } from './timers';

const PAGED_ROUTES: Route[] = [
  'GET /auctions',
  'GET /auctions/*/bids',
  'GET /bank-transfers',
  'GET /bids/mine',
  'GET /deletion-requests',
  'GET /listings',
  'GET /notifications',
  'GET /partners',
  'GET /sales',
  'GET /wallet/transactions',
  'GET /watchlist',
  'GET /withdrawals',
];

/** Empty lists, zero counts, a funded wallet and the auction "auction-1". */
export function buildDefaultResponses(): [Route, unknown][] {
  return [
    ...PAGED_ROUTES.map((route): [Route, unknown] => [route, buildPage()]),
    ['GET /health', { serverTime: TEST_TIME } satisfies Api.Health],
    ['GET /auctions/auction-1', buildAuction()],
    ['GET /auctions/*/sold-prices', []],
    [
      'GET /auction-filters',
      { makes: [], cities: [] } satisfies Api.FilterOptions,
    ],
    [
      'GET /bids/mine/counts',
      { leading: 0, outbid: 0, won: 0, lost: 0 } satisfies Api.MyBidCounts,
    ],
    [
      'GET /notifications/mail-preferences',
      {
        outbid: true,
        watchlist: true,
        results: true,
        wallet: true,
      } satisfies Api.MailPreferences,
    ],
    ['GET /notifications/unread-count', { count: 0 }],
    ['GET /queue-counts', buildQueueCounts()],
    ['GET /wallet', buildWallet()],
    ['GET /watchlist/count', { count: 0 }],
    ['GET /withdrawals/saved-account', { account: null }],
    ['POST /auth/sign-out', null],
    ['POST /notifications/*/read', null],
  ];
}
