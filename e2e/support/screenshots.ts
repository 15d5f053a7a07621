import { test, type Page } from '@playwright/test';
import { basename, join } from 'node:path';

import { LOCAL_DIRECTORY } from './environment';

const SCREENSHOT_DIRECTORY = join(LOCAL_DIRECTORY, 'screenshots');

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
// A script-driven animation emits no event that the page could wait for.
const SETTLE_MS = 500;
const HIDE_BANNER_STYLE = '.notification-banner { display: none }';

/** The variant directories that this worker has written to. */
export const changedDirectories = new Set<string>();

/**
 * Saves the page's current state in both themes and at both sizes, as
 * `<capture file>/<theme>-<width>/<name>.png`.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const groupName = basename(test.info().file, '.capture.ts');
  const initialViewport = page.viewportSize() ?? VIEWPORTS[0];

  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      const variantName = `${colorScheme}-${viewport.width}`;
      const directory = join(SCREENSHOT_DIRECTORY, groupName, variantName);
      const path = join(directory, `${name}.png`);
      await page.screenshot({ path, style: HIDE_BANNER_STYLE });
      changedDirectories.add(directory);
    }
  }
  await page.setViewportSize(initialViewport);
  await page.emulateMedia({ colorScheme: COLOR_SCHEMES[0] });
  // The next click must not land during the relayout.
  await page.waitForTimeout(SETTLE_MS);
}
