import type { Page } from '@playwright/test';

import type { ErrorBody } from '../../src/services/generatedApi';

function matchPath(path: string): (url: URL) => boolean {
  return url => url.pathname === path;
}

/** Leaves later requests to path without a response. */
export async function stallRequests(page: Page, path: string): Promise<void> {
  await page.route(matchPath(path), () => {});
}

/** Answers later requests to path with 503. */
export async function failRequests(page: Page, path: string): Promise<void> {
  const json: ErrorBody = {
    code: 'service_unavailable',
    message: 'MotoBoli is busy right now. Please try again.',
    details: {},
  };
  await page.route(matchPath(path), route =>
    route.fulfill({ status: 503, json }),
  );
}

/** Restarts the app with every connection to the realtime socket refused. */
export async function restartWithoutSocket(page: Page): Promise<void> {
  await page.routeWebSocket(/\/realtime$/, socket => socket.close());
  await page.reload();
}

/** Restarts the app and waits until the server has accepted its realtime socket. */
export async function restartWithSocket(page: Page): Promise<void> {
  await page.goto('about:blank');
  const firstFrame = page
    .waitForEvent('websocket')
    .then(socket => socket.waitForEvent('framereceived'));
  await page.goto('/');
  await firstFrame;
}
