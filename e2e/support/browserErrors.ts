import type { BrowserContext } from '@playwright/test';

/** Chromium logs these for error responses and for requests that a test blocks. */
const EXPECTED_CONSOLE_ERRORS = [
  /^Failed to load resource: the server responded with a status of (4\d\d|503)/,
  /^Failed to load resource: net::ERR_/,
  /^WebSocket connection to .* failed/,
];

/** Appends the context's uncaught exceptions and unexpected console errors to errors. */
export function collectBrowserErrors(
  context: BrowserContext,
  errors: string[],
): void {
  context.on('weberror', webError => {
    const error = webError.error();
    errors.push(error.stack || error.message);
  });
  context.on('console', message => {
    const text = message.text();
    if (
      message.type() === 'error' &&
      !EXPECTED_CONSOLE_ERRORS.some(pattern => pattern.test(text))
    ) {
      errors.push(text);
    }
  });
}
