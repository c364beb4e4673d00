import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { findChromiumPath } from './chromium';
import type { SuiteOptions } from './fixtures';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const STARTUP_TIMEOUT_MS = 300_000;
const TEST_TIMEOUT_MS = 240_000;
const STEP_TIMEOUT_MS = 30_000;

interface SuiteSettings {
  name: string;
  defaultApiPort: number;
  hasSeedData: boolean;
}

/** Returns the URL of databaseName on the PostgreSQL server of DATABASE_URL. */
function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Configures a suite that runs against its own dev server, database and preview build. */
export function createConfig({
  name,
  defaultApiPort,
  hasSeedData,
}: SuiteSettings): PlaywrightTestConfig<SuiteOptions> {
  const apiPort = Number(process.env.E2E_API_PORT ?? defaultApiPort);
  const previewPort = Number(process.env.E2E_PREVIEW_PORT ?? apiPort + 1);
  const databaseName =
    process.env.E2E_DATABASE_NAME ?? `motoboli_${name}_${apiPort}`;
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const previewUrl = `http://127.0.0.1:${previewPort}`;
  const ports = {
    API_PORT: String(apiPort),
    PREVIEW_PORT: String(previewPort),
  };
  const viteArguments = `--config dev/vite.config.ts --outDir ../build/preview/${name} --logLevel error`;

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
      apiUrl,
      hasSeedData,
      baseURL: previewUrl,
      viewport: { width: 390, height: 844 },
      actionTimeout: STEP_TIMEOUT_MS,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromiumPath(),
        args: ['--disable-gpu', '--disable-quic'],
      },
    },
    webServer: [
      {
        name: 'server',
        command: 'exec scripts/start-e2e-server',
        cwd: ROOT_DIRECTORY,
        env: {
          ...ports,
          DATABASE_URL: buildDatabaseUrl(databaseName),
          SEED_DATA: String(hasSeedData),
        },
        url: `${apiUrl}/health`,
        timeout: STARTUP_TIMEOUT_MS,
        // The default SIGKILL would prevent the script from dropping the database.
        gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
      },
      {
        name: 'preview',
        command: `npx vite build ${viteArguments} && npx vite preview ${viteArguments}`,
        cwd: ROOT_DIRECTORY,
        env: ports,
        url: previewUrl,
        timeout: STARTUP_TIMEOUT_MS,
      },
    ],
  };
}
