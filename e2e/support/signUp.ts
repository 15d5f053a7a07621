import type { Locator, Page } from '@playwright/test';

import { createEmail, readMailedCode } from './mail';
import { getPortraitPath, PASSWORD } from './members';
import type { Phone } from './Phone';

/** Screens lower in a stack stay in the page, but are hidden from roles. */
export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function pressButton(page: Page, name: string): Promise<void> {
  await getButton(page, name).click();
}

export async function waitForHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).waitFor();
}

/** Goes from Welcome to the first setup step. */
export async function registerAccount({ page }: Phone): Promise<void> {
  const email = createEmail();
  await pressButton(page, 'Create account');
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Send code');
  await getField(page, '6-digit code').fill(await readMailedCode(email));
  await getField(page, 'Choose a password').fill(PASSWORD);
  await pressButton(page, 'Create account');
  await waitForHeading(page, 'When were you born?');
}

export async function fillBirthDate(page: Page, age: number): Promise<void> {
  const birthDate = new Date();
  // Half a year from the birthday, so that no time zone changes the age.
  birthDate.setFullYear(
    birthDate.getFullYear() - age,
    birthDate.getMonth() - 6,
    14,
  );
  await getField(page, 'Day').fill(String(birthDate.getDate()));
  await getField(page, 'Month').fill(String(birthDate.getMonth() + 1));
  await getField(page, 'Year').fill(String(birthDate.getFullYear()));
}

export async function submitBirthDate(page: Page, age: number): Promise<void> {
  await fillBirthDate(page, age);
  await pressButton(page, 'Continue');
  await pressButton(page, `Yes, I’m ${age}`);
}

export async function submitName(page: Page, name: string): Promise<void> {
  await getField(page, 'Name').fill(name);
  await pressButton(page, 'Continue');
  await waitForHeading(page, 'Add your photos');
}

/** Goes from the first setup step to the map. */
export async function completeSetup(phone: Phone, name: string): Promise<void> {
  const { page } = phone;
  await submitBirthDate(page, 27);
  await submitName(page, name);
  await phone.pickImages(getButton(page, 'Add photo'), [getPortraitPath(name)]);
  await page.getByText('Main photo').waitFor();
  await pressButton(page, 'Continue');
  await getField(page, 'Bio').fill('New in town.');
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Coffee' }).click();
  await pressButton(page, 'Continue');
  await waitForHeading(page, 'See who’s nearby');
  await pressButton(page, 'Continue');
  await page.getByRole('tablist').waitFor();
}
