import { defineConfig } from '@playwright/test';

import { createConfig } from './support/createConfig';

export default defineConfig(
  createConfig({ name: 'e2e', defaultApiPort: 8020, hasSeedData: false }),
  { testIgnore: '**/e2e/screenshots/**' },
);
