import { expect, type Page, type Route } from '@playwright/test';

import type { ErrorBody } from '../../src/services/generatedApi';

type PathPattern = string | RegExp;

function matchPath(path: PathPattern): (url: URL) => boolean {
  return ({ pathname }) =>
    typeof path === 'string' ? pathname === path : path.test(pathname);
}

/** Runs in the page. */
function disableRequestTimeout(): void {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
}

/**
 * Leaves later requests to path pending, with no timeout.
 * Each of them is appended to the returned array.
 */
export async function stallRequests(
  page: Page,
  path: PathPattern,
): Promise<Route[]> {
  const pendingRoutes: Route[] = [];
  await page.evaluate(disableRequestTimeout);
  await page.addInitScript(disableRequestTimeout);
  await page.route(matchPath(path), route => pendingRoutes.push(route));
  return pendingRoutes;
}

/** Fails the connection of the next request to path before it reaches the server. */
export async function abortNextRequest(
  page: Page,
  path: PathPattern,
): Promise<void> {
  await page.route(matchPath(path), route => route.abort(), { times: 1 });
}

/** Lets the next write to path reach the server, then fails its connection. */
export async function dropNextResponse(
  page: Page,
  path: PathPattern,
): Promise<void> {
  let hasDroppedResponse = false;
  await page.route(matchPath(path), async route => {
    if (hasDroppedResponse || route.request().method() === 'GET') {
      return route.fallback();
    }
    hasDroppedResponse = true;
    await route.fetch();
    await route.abort();
  });
}

/** Answers later requests to path with 503. */
export async function failRequests(
  page: Page,
  path: PathPattern,
): Promise<void> {
  const json: ErrorBody = {
    code: 'service_unavailable',
    message: 'MotoBoli is busy right now. Please try again.',
    details: {},
  };
  await page.route(matchPath(path), route =>
    route.fulfill({ status: 503, json }),
  );
}

/** Takes the page offline and waits for the offline banner. */
export async function disconnectNetwork(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await expect(page.getByText('You are offline.')).toBeVisible();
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
