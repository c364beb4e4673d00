import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');
const STARTUP_TIMEOUT_MS = 300_000;

type WebServer = Extract<
  PlaywrightTestConfig['webServer'],
  { command: string }
>;

export function buildLoopbackUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}

/** Returns the URL of databaseName on the PostgreSQL server of DATABASE_URL. */
function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Describes a dev server with a temporary database. settings are environment variables. */
export function buildApiServer(
  port: number,
  settings: Record<string, string>,
): WebServer {
  return {
    name: 'server',
    command: 'exec scripts/start-e2e-server',
    cwd: ROOT_DIRECTORY,
    env: {
      ...settings,
      API_PORT: String(port),
      DATABASE_URL: buildDatabaseUrl(`motoboli_e2e_${port}`),
    },
    url: `${buildLoopbackUrl(port)}/health`,
    timeout: STARTUP_TIMEOUT_MS,
    // The default SIGKILL would prevent the script from dropping the database.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  };
}

/** Describes a production build of the browser preview that calls the server on apiPort. */
export function buildPreviewServer(port: number, apiPort: number): WebServer {
  const viteArguments = `--config dev/vite.config.ts --outDir ../build/preview/${port} --logLevel error`;
  return {
    name: 'preview',
    command: `npx vite build ${viteArguments} && npx vite preview ${viteArguments}`,
    cwd: ROOT_DIRECTORY,
    env: { API_PORT: String(apiPort), PREVIEW_PORT: String(port) },
    url: buildLoopbackUrl(port),
    timeout: STARTUP_TIMEOUT_MS,
  };
}
