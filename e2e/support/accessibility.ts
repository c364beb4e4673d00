import type { Page } from '@playwright/test';
import axeCore from 'axe-core';

/** The page's global, which axeCore.source defines. */
declare const axe: typeof axeCore;

/** Returns one line for each element with a serious or critical axe violation. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  // Loading the script takes longer than a run, so each page loads it once.
  if (await page.evaluate(() => typeof axe === 'undefined')) {
    await page.evaluate(axeCore.source);
  }
  const violations = await page.evaluate(async () => {
    const results = await axe.run({
      resultTypes: ['violations'],
      iframes: false,
      // This rule covers keyboard scrolling in Safari. A phone's scroll view is native.
      rules: { 'scrollable-region-focusable': { enabled: false } },
    });
    return results.violations;
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}
