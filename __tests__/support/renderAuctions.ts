import type { AuctionSummary } from '../../src/services/generatedApi';
import { buildPage } from './factories/pages';
import { FakeApi } from './FakeApi';
import { renderApp } from './renderApp';
import type { TestContext, TestOptions } from './testContext';

/** Renders the app with auctions as the response to every GET /auctions. */
export function renderAuctions(
  auctions: AuctionSummary[],
  options?: TestOptions,
): Promise<TestContext> {
  const fakeApi = new FakeApi();
  fakeApi.setResponse('GET /auctions', buildPage(auctions));
  return renderApp({ fakeApi, ...options });
}
