import type { Page } from '@playwright/test';
import type axeCore from 'axe-core';

/** The page's global, which the script at AXE_SCRIPT_PATH defines. */
declare const axe: typeof axeCore;

const AXE_SCRIPT_PATH = require.resolve('axe-core/axe.min.js');

/** Returns one line for each element with a serious or critical axe violation. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  // Loading the script takes longer than a run, so each page loads it once.
  if (await page.evaluate(() => typeof axe === 'undefined')) {
    await page.addScriptTag({ path: AXE_SCRIPT_PATH });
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
