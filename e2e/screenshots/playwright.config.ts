import { defineConfig } from '@playwright/test';

import { createConfig } from '../support/createConfig';

export default defineConfig(
  createConfig({
    name: 'screenshots',
    defaultApiPort: 8030,
    hasSeedData: true,
  }),
  // Reduced motion keeps a capture from showing an animation's intermediate frame.
  { use: { contextOptions: { reducedMotion: 'reduce' } } },
);
