import { defineConfig } from '@playwright/test';

import { createConfig } from '../support/createConfig';
import { buildApiServer, buildLoopbackUrl } from '../support/webServers';

const BANK_TRANSFER_SPEC = 'bankTransfer.spec.ts';

const apiPort = Number(process.env.E2E_API_PORT ?? 8030);
// A server has one payment gateway, so the release's checkout page needs a second server.
const bankTransferApiPort = apiPort + 2;

export default defineConfig(
  createConfig({ name: 'screenshots', apiPort, hasSeedData: true }),
  {
    // Reduced motion keeps a capture from showing an animation's intermediate frame.
    use: { contextOptions: { reducedMotion: 'reduce' } },
    webServer: buildApiServer(bankTransferApiPort, {
      SEED_DATA: 'false',
      PAYMENT_GATEWAY: 'bank_transfer',
    }),
    projects: [
      { name: 'app', testIgnore: BANK_TRANSFER_SPEC },
      {
        name: 'checkout',
        testMatch: BANK_TRANSFER_SPEC,
        use: {
          apiUrl: buildLoopbackUrl(bankTransferApiPort),
          hasSeedData: false,
        },
      },
    ],
  },
);
