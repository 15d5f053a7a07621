import {
  test as baseTest,
  expect,
  type BrowserContext,
} from '@playwright/test';

import { START_POSITION } from '../../dev/gateways';
import type { Coordinates } from '../../src/gateways';
import { offsetPosition } from '../../src/lib/distance';
import { writeContactSheet } from './contactSheet';
import {
  createMember,
  type Account,
  type Member,
  type MemberOptions,
} from './members';
import { Phone, type PhoneOptions } from './Phone';
import { changedDirectories } from './screenshots';

const ORIGIN_SPACING_METERS = 2000;

interface Fixtures {
  /** A position that no other test uses. */
  origin: Coordinates;
  /** `position` defaults to `origin`. */
  createMember(
    name: string,
    options?: Partial<Omit<MemberOptions, 'name'>>,
  ): Promise<Member>;
  /** The device starts at the member's position, or else at `origin`. */
  openPhone(
    account?: Account | Member | null,
    options?: PhoneOptions,
  ): Promise<Phone>;
}

let originCount = 0;

export const test = baseTest.extend<Fixtures, { contactSheets: void }>({
  contactSheets: [
    async ({}, use) => {
      await use();
      for (const directory of changedDirectories) {
        await writeContactSheet(directory);
      }
    },
    { scope: 'worker', auto: true },
  ],

  origin: ({}, use, { workerIndex }) =>
    use(
      offsetPosition(START_POSITION, {
        north: workerIndex * ORIGIN_SPACING_METERS,
        east: -originCount++ * ORIGIN_SPACING_METERS,
      }),
    ),

  createMember: ({ origin }, use) =>
    use((name, options) =>
      createMember({ name, position: origin, ...options }),
    ),

  openPhone: async ({ browser, origin }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: unknown[] = [];

    await use(async (account = null, options = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', event => uncaughtErrors.push(event.error().stack));
      const position =
        (account && 'position' in account && account.position) || origin;
      return Phone.open(context, account, {
        ...options,
        device: { position, ...options.device },
      });
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors, 'Uncaught errors in the app').toEqual([]);
  },
});
