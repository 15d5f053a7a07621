import type { Page } from '@playwright/test';

import {
  API_URL,
  CITIES,
  expect,
  offsetPosition,
  sendMessage,
  test,
} from './support';
import { browseCity, getPin, REFRESH_TIMEOUT } from './support/discovery';

/** Below the 15 s interval, so that a poll cannot satisfy the assertion. */
const EVENT_TIMEOUT = { timeout: 5000 };

function waitForNearby(page: Page) {
  return page.waitForResponse(
    response =>
      response.url().startsWith(`${API_URL}/nearby`) &&
      response.request().method() === 'GET',
  );
}

test('acceptance check 1: distance filter', async ({
  origin,
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const bruno = await createMember('Bruno', {
    position: offsetPosition(origin, { north: 250 }),
  });
  const brunoPhone = await openPhone(bruno);
  const { page } = await openPhone(ana);
  await expect(getPin(page, 'Bruno')).toBeVisible();

  await brunoPhone.updateDevice({
    position: offsetPosition(origin, { north: 350 }),
  });

  await expect(getPin(page, 'Bruno')).toBeHidden(REFRESH_TIMEOUT);
  await expect(page.getByText('No one nearby right now')).toBeVisible();
});

test('acceptance check 2: no coordinates exposed', async ({
  origin,
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const bruno = await createMember('Bruno', {
    position: offsetPosition(origin, { east: 120 }),
  });
  const { page } = await openPhone(ana);

  const response = await waitForNearby(page);

  expect(await response.json()).toEqual({
    results: [
      {
        userId: bruno.id,
        displayName: 'Bruno',
        age: bruno.age,
        thumbUrl: expect.any(String),
        verified: false,
        bucket: 'within300',
      },
    ],
    nextCursor: null,
    totalCount: 1,
  });
});

test('acceptance check 3: Hidden Mode', async ({ createMember, openPhone }) => {
  const ana = await createMember('Ana');
  const bruno = await createMember('Bruno');
  const { page: anaPage } = await openPhone(ana);
  const { page: brunoPage } = await openPhone(bruno);
  await expect(getPin(anaPage, 'Bruno')).toBeVisible();

  await brunoPage.getByRole('switch', { name: 'Hidden Mode' }).click();
  await expect(brunoPage.getByText('You’re hidden')).toBeVisible();

  await Promise.all([
    expect(getPin(anaPage, 'Bruno')).toBeHidden(REFRESH_TIMEOUT),
    waitForNearby(brunoPage),
  ]);
  await expect(getPin(brunoPage, 'Ana')).toBeVisible();
});

test('acceptance check 6: blocking', async ({ createMember, openPhone }) => {
  const ana = await createMember('Ana');
  const bruno = await createMember('Bruno');
  const { page: anaPage } = await openPhone(ana);
  const { page: brunoPage } = await openPhone(bruno);
  await getPin(brunoPage, 'Ana').click();
  await expect(
    brunoPage.getByRole('heading', { name: 'Interests' }),
  ).toBeVisible();

  await getPin(anaPage, 'Bruno').click();
  await anaPage.getByRole('button', { name: 'Block' }).click();
  await anaPage
    .getByRole('dialog')
    .getByRole('button', { name: 'Block' })
    .click();

  await expect(anaPage.getByText('No one nearby right now')).toBeVisible(
    EVENT_TIMEOUT,
  );
  await expect(brunoPage.getByText('This profile isn’t available')).toBeVisible(
    EVENT_TIMEOUT,
  );
  await brunoPage.getByRole('button', { name: 'Go back' }).click();
  await expect(brunoPage.getByText('No one nearby right now')).toBeVisible(
    EVENT_TIMEOUT,
  );
  await expect(sendMessage(bruno, ana, 'Hello?')).rejects.toThrow(
    'recipient_unavailable',
  );
});

test('unblocking restores both maps', async ({ createMember, openPhone }) => {
  const ana = await createMember('Ana');
  const bruno = await createMember('Bruno');
  await ana.api.post('/blocks', { userId: bruno.id });
  const phone = await openPhone(ana);
  const { page } = phone;
  const { page: brunoPage } = await openPhone(bruno);

  await phone.openTab('Profile');
  await page.getByRole('button', { name: /^Blocked users/ }).click();
  await page.getByRole('button', { name: 'Unblock Bruno' }).click();
  await page.getByRole('button', { name: 'Unblock', exact: true }).click();

  await expect(getPin(brunoPage, 'Ana')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await phone.openTab('Map');
  await expect(getPin(page, 'Bruno')).toBeVisible();
});

test('acceptance check 7: city browsing', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana', { position: null });
  await createMember('Carlota', { position: CITIES['São Paulo'], age: 31 });
  const { page } = await openPhone(ana, {
    device: { permissions: { location: 'blocked' } },
  });

  await browseCity(page, 'São Paulo', 'sao pau');
  await page.getByRole('button', { name: 'Carlota, 31, In São Paulo' }).click();

  await expect(
    page.getByRole('heading', { name: 'Carlota, 31' }),
  ).toBeVisible();
  await expect(
    page.getByText('In São Paulo').filter({ visible: true }),
  ).toHaveCount(1);
});

test('the sheet scrolls through every page of a crowd', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  const names = Array.from({ length: 55 }, (_, index) => `Guest ${index}`);
  for (const name of names) {
    await createMember(name);
  }
  const { page } = await openPhone(ana);
  const messageButtons = page.getByRole('button', { name: /^Message Guest/ });

  await page.getByRole('button', { name: /more people, see all/ }).click();
  await messageButtons.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect(await messageButtons.count()).toBe(names.length);
  }).toPass({ ...REFRESH_TIMEOUT, intervals: [250] });
  await messageButtons.last().click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('the sheet reopens at the top of its list', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana');
  for (let index = 0; index < 25; index++) {
    await createMember(`Guest ${index}`);
  }
  const { page } = await openPhone(ana);
  const firstRow = page.getByRole('button', { name: /^Message Guest/ }).first();
  await page.getByRole('button', { name: /more people, see all/ }).click();
  await firstRow.hover();
  await page.mouse.wheel(0, 2000);
  await expect(firstRow).not.toBeInViewport();

  await page.getByRole('button', { name: 'See less' }).click();
  await page.getByRole('button', { name: 'See all', exact: true }).click();

  await expect(firstRow).toBeInViewport();
});

for (const [distance, endY] of [
  ['halfway', 400],
  ['past the top', 10],
] as const) {
  test(`the sheet opens with a drag ${distance} and closes with the back button`, async ({
    createMember,
    openPhone,
  }) => {
    const ana = await createMember('Ana');
    await createMember('Bruno');
    const phone = await openPhone(ana);
    const { page } = phone;
    await page.emulateMedia({ reducedMotion: 'no-preference' });
    await phone.restartApp();
    const messageButton = page.getByRole('button', { name: 'Message Bruno' });
    const heading = page.getByText('1 person nearby');
    // Hovering before layout would scroll the sheet's clipped container.
    await expect(heading).toBeInViewport();

    await heading.hover();
    await page.mouse.down();
    await page.mouse.move(100, endY, { steps: 20 });
    await page.mouse.up();
    await expect(messageButton).toBeInViewport();

    await phone.pressBack();
    await expect(messageButton).toBeHidden();
  });
}

test('filters narrow the map, survive a restart, and can be cleared', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana', { interests: ['Café'] });
  await createMember('Bruno', { age: 25, interests: ['CAFE'] });
  await createMember('Camila', { age: 25, interests: ['Chess'] });
  await createMember('Diego', { age: 60, interests: ['Café'] });
  const phone = await openPhone(ana);
  const { page } = phone;
  await expect(page.getByText('3 people nearby')).toBeVisible();

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Café' }).click();
  await page.getByRole('slider', { name: 'Maximum age' }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 200, { steps: 5 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Show people' }).click();
  await expect(page.getByText('1 person nearby')).toBeVisible();

  await phone.restartApp();
  await expect(getPin(page, 'Bruno')).toBeVisible();
  await page.getByRole('button', { name: 'Filters, 2 active' }).click();
  await page.getByRole('switch', { name: 'Verified only' }).click();
  await page.getByRole('button', { name: 'Show people' }).click();
  await page.getByRole('button', { name: 'Clear filters' }).click();

  await expect(page.getByText('3 people nearby')).toBeVisible();
});

test('going visible on one phone shows on the other', async ({
  createMember,
  openPhone,
}) => {
  const ana = await createMember('Ana', { hidden: true });
  const { page } = await openPhone(ana);
  await expect(page.getByText('You’re hidden')).toBeVisible();

  await ana.api.put('/me/hidden', { hidden: false });

  await expect(page.getByText('You’re hidden')).toBeHidden();
});
