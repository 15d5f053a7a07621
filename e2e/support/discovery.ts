import { expect, type Locator, type Page } from '@playwright/test';

/** Two 15 s refresh intervals. */
export const REFRESH_TIMEOUT = { timeout: 30_000 };

export function getPin(page: Page, name: string): Locator {
  return page.getByRole('button', {
    name: new RegExp(`^${name}, .*on the map$`),
  });
}

/** Picks the first search result named `name`, typing `query`. */
export async function browseCity(
  page: Page,
  name: string,
  query = name,
): Promise<void> {
  await page.getByRole('button', { name: /^(Choose a|Change) city/ }).click();
  await page.getByRole('textbox', { name: 'City' }).fill(query);
  await page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .first()
    .click();
  await expect(page.getByText(`Browsing ${name}`)).toBeVisible();
}
