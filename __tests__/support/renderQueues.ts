import type { RequestKind } from '../../src/components/requests/requestKinds';
import type { PartnerProfile } from '../../src/services/generatedApi';
import { buildPage } from './factories/pages';
import { buildOperator, buildPartner } from './factories/partners';
import { buildQueueCounts } from './factories/requests';
import { FakeApi, type Route } from './FakeApi';
import { renderApp } from './renderApp';
import type { TestContext } from './testContext';
import { pressRadio, pressTab } from './userActions';

const REQUEST_ROUTES: Record<RequestKind, Route> = {
  bankTransfers: 'GET /bank-transfers',
  withdrawals: 'GET /withdrawals',
  sales: 'GET /sales',
  deletions: 'GET /deletion-requests',
};

/** Opens the partner queue that holds one partner, who is pending by default. */
export async function renderPartnerQueue(
  overrides: Partial<PartnerProfile> = {},
): Promise<TestContext> {
  const partner = buildPartner({ status: 'pending', ...overrides });
  const fakeApi = new FakeApi();
  fakeApi.setResponse('GET /partners', ({ params }) =>
    buildPage(params.status === partner.status ? [partner] : []),
  );
  const context = await renderApp({ fakeApi, partner: buildOperator() });
  await pressRadio(new RegExp(partner.status, 'i'));
  return context;
}

/** Opens Requests with item as the only request. */
export async function renderRequestQueue(
  kind: RequestKind,
  item: object,
): Promise<TestContext> {
  const fakeApi = new FakeApi();
  fakeApi.setResponse('GET /queue-counts', buildQueueCounts({ [kind]: 1 }));
  fakeApi.setResponse(REQUEST_ROUTES[kind], buildPage([item]));
  const context = await renderApp({ fakeApi, partner: buildOperator() });
  await pressTab(/^Requests/);
  return context;
}
