import type {
  TransactionItem,
  WalletSummary,
} from '../../src/services/generatedApi';
import { buildPage } from './factories/pages';
import { buildTopUp, buildWallet } from './factories/wallet';
import { FakeApi } from './FakeApi';
import { renderApp } from './renderApp';
import type { TestContext, TestOptions } from './testContext';
import { pressTab } from './userActions';

interface WalletTestOptions extends TestOptions {
  wallet?: Partial<WalletSummary>;
  transactions?: TransactionItem[];
}

/** Renders the app on its Wallet tab. */
export async function renderWallet({
  wallet,
  transactions,
  fakeApi = new FakeApi(),
  ...options
}: WalletTestOptions = {}): Promise<TestContext> {
  if (wallet) {
    fakeApi.setResponse('GET /wallet', buildWallet(wallet));
  }
  if (transactions) {
    fakeApi.setResponse('GET /wallet/transactions', buildPage(transactions));
  }
  fakeApi.setDefaultResponse('POST /top-ups', buildTopUp());
  fakeApi.setDefaultResponse('GET /top-ups/*', buildTopUp());

  const context = await renderApp({ fakeApi, ...options });
  await pressTab('Wallet');
  return context;
}
