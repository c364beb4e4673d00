import {
  test as baseTest,
  type BrowserContext,
  type Page,
} from '@playwright/test';

import type { AuctionDetail } from '../../src/services/generatedApi';
import {
  type Account,
  createPartner,
  OPERATOR_EMAIL,
  type PartnerOptions,
  signInThroughApi,
} from './accounts';
import { ApiClient } from './ApiClient';
import { type AuctionOptions, createAuction } from './auctions';
import { collectBrowserErrors } from './browserErrors';
import { SECONDS_PER_DAY } from './durations';
import { storeToken } from './signIn';

export interface SuiteOptions {
  apiUrl: string;
  hasSeedData: boolean;
}

interface Fixtures {
  /** Calls the server without a session. */
  api: ApiClient;
  operator: Account;
  /** The seeded partner with bids, sales and notifications. Requires hasSeedData. */
  seededPartner: Account;
  createPartner: (options?: PartnerOptions) => Promise<Account>;
  createAuction: (options?: AuctionOptions) => Promise<AuctionDetail>;
  /** Moves the server's clock forward and runs the jobs that become due. */
  advanceClock: (seconds: number) => Promise<void>;
  /** Opens the app in a new browser context; signed out if account is omitted. */
  openApp: (account?: Account) => Promise<Page>;
  clockIsolation: void;
}

export const test = baseTest.extend<SuiteOptions & Fixtures>({
  apiUrl: ['', { option: true }],
  hasSeedData: [false, { option: true }],

  api: async ({ playwright, apiUrl }, provide) => {
    const requestContext = await playwright.request.newContext({
      baseURL: apiUrl,
      // A reused connection can race with the server's keep-alive timeout.
      extraHTTPHeaders: { Connection: 'close' },
    });
    await provide(new ApiClient(requestContext));
    await requestContext.dispose();
  },

  operator: async ({ api }, provide) =>
    provide(await signInThroughApi(api, OPERATOR_EMAIL)),

  seededPartner: async ({ api }, provide) =>
    provide(await signInThroughApi(api, 'asha@example.com')),

  createPartner: ({ api, operator }, provide) =>
    provide(options => createPartner(api, operator, options)),

  createAuction: ({ operator }, provide) =>
    provide(options => createAuction(operator, options)),

  advanceClock: ({ api }, provide) =>
    provide(seconds => api.post('/dev/clock/advance', { seconds })),

  openApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const browserErrors: string[] = [];

    await provide(async account => {
      const context = await browser.newContext();
      contexts.push(context);
      collectBrowserErrors(context, browserErrors);
      const page = await context.newPage();
      if (account) {
        await storeToken(page, account.token);
      }
      await page.goto('/');
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    baseTest.expect(browserErrors, 'Page and console errors').toEqual([]);
  },

  page: async ({ openApp }, provide) => provide(await openApp()),

  // A day closes the auctions of earlier tests and resets the sign-in rate limits.
  clockIsolation: [
    async ({ advanceClock, hasSeedData }, provide) => {
      if (!hasSeedData) {
        await advanceClock(SECONDS_PER_DAY);
      }
      await provide();
    },
    { auto: true },
  ],
});

export { expect } from '@playwright/test';
