import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { findChromiumPath } from './chromium';
import type { SuiteOptions } from './fixtures';
import {
  buildApiServer,
  buildLoopbackUrl,
  buildPreviewServer,
  ROOT_DIRECTORY,
} from './webServers';

const TEST_TIMEOUT_MS = 240_000;
const STEP_TIMEOUT_MS = 30_000;

interface SuiteSettings {
  name: string;
  /** The preview takes the next port. */
  apiPort: number;
  hasSeedData: boolean;
}

/** Configures a suite that runs against its own dev server, database and preview build. */
export function createConfig({
  name,
  apiPort,
  hasSeedData,
}: SuiteSettings): PlaywrightTestConfig<SuiteOptions> {
  const previewPort = apiPort + 1;

  return {
    outputDir: path.join(ROOT_DIRECTORY, 'build/test-results', name),
    // All tests share the server's clock.
    workers: 1,
    retries: 0,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: TEST_TIMEOUT_MS,
    expect: { timeout: STEP_TIMEOUT_MS },
    use: {
      apiUrl: buildLoopbackUrl(apiPort),
      hasSeedData,
      baseURL: buildLoopbackUrl(previewPort),
      viewport: { width: 390, height: 844 },
      actionTimeout: STEP_TIMEOUT_MS,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromiumPath(),
        args: ['--disable-gpu', '--disable-quic'],
      },
    },
    webServer: [
      buildApiServer(apiPort, { SEED_DATA: String(hasSeedData) }),
      buildPreviewServer(previewPort, apiPort),
    ],
  };
}
