import { defineConfig } from '@playwright/test';

import { createConfig } from './support/createConfig';

export default defineConfig(
  createConfig({
    name: 'e2e',
    apiPort: Number(process.env.E2E_API_PORT ?? 8020),
    hasSeedData: false,
  }),
  { testIgnore: '**/e2e/screenshots/**' },
);
