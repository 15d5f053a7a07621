import type { Page } from '@playwright/test';

import { expect, offsetPosition, test } from './support';
import {
  completeSetup,
  getField,
  pressButton,
  registerAccount,
} from './support/signUp';

/** The map refreshes every 15 s. */
const MAP_REFRESH_TIMEOUT_MS = 30_000;

function getPin(page: Page, name: string) {
  return page.getByRole('button', { name: `${name}, 27, on the map` });
}

function getMessage(page: Page, body: string) {
  return page.getByText(body).filter({ visible: true });
}

async function typeMessage(page: Page, body: string) {
  await getField(page, 'Message').fill(body);
  await pressButton(page, 'Send');
}

test('two new members find each other on the map and hold a conversation', async ({
  origin,
  openPhone,
}) => {
  test.slow();
  async function joinVisibly(name: string, northMeters: number) {
    const phone = await openPhone(null, {
      device: {
        position: offsetPosition(origin, { north: northMeters }),
        permissions: { location: 'requestable' },
      },
    });
    await registerAccount(phone);
    await completeSetup(phone, name);
    await pressButton(phone.page, 'Go visible');
    await pressButton(phone.page, 'Not now');
    return phone;
  }
  const [ana, bruno] = await Promise.all([
    joinVisibly('Ana', 0),
    joinVisibly('Bruno', 120),
  ]);
  const timeout = MAP_REFRESH_TIMEOUT_MS;
  await expect(getPin(bruno.page, 'Ana')).toBeVisible({ timeout });

  await getPin(ana.page, 'Bruno').click({ timeout });
  await pressButton(ana.page, 'Message');
  await typeMessage(ana.page, 'Coffee in the park later?');
  await expect(ana.page.getByText('Wait for a reply')).toBeVisible();

  await bruno.openTab('Chats');
  await bruno.page.getByRole('button', { name: /^Ana/ }).click();
  await expect(
    getMessage(bruno.page, 'Coffee in the park later?'),
  ).toBeVisible();
  await pressButton(bruno.page, 'Reply');
  await typeMessage(bruno.page, 'Yes! At five?');

  await expect(getMessage(ana.page, 'Yes! At five?')).toBeVisible();
  await typeMessage(ana.page, 'See you there.');
  await expect(getMessage(bruno.page, 'See you there.')).toBeVisible();
});
