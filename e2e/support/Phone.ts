import type { BrowserContext, Locator, Page } from '@playwright/test';

import type {
  DeviceControls,
  DeviceState,
  DeviceUpdate,
} from '../../dev/gateways';
import { DEFAULT_STATE, mergeUpdate } from '../../dev/gateways/deviceState';
import {
  DEVICE_STATE_KEY,
  LAUNCH_OPTIONS_KEY,
  PENDING_SESSION_KEY,
  type LaunchOptions,
} from '../../dev/preview/launchOptions';
import { DEMO_ADDRESS_BOOK } from '../../dev/demo/addressBook';
import type { Account } from './members';

export interface PhoneOptions extends Partial<LaunchOptions> {
  device?: DeviceUpdate;
}

/** The app in a browser page, with remote control of its fake device. */
export class Phone {
  private constructor(readonly page: Page) {}

  /** Starts the app in `context`, signed in as `account` unless that is null. */
  static async open(
    context: BrowserContext,
    account: Account | null,
    { device, ...launchOptions }: PhoneOptions,
  ): Promise<Phone> {
    const storageItems: Record<string, unknown> = {
      [LAUNCH_OPTIONS_KEY]: { showsSystemApps: false, ...launchOptions },
      [DEVICE_STATE_KEY]: mergeUpdate(DEFAULT_STATE, {
        addressBook: DEMO_ADDRESS_BOOK,
        ...device,
      }),
    };
    if (account !== null) {
      const { data: me } = await account.api.get('/me');
      storageItems[PENDING_SESSION_KEY] = { me, tokens: account.tokens };
    }
    const page = await context.newPage();
    await page.addInitScript(items => {
      // The script also runs on each restart, which must keep the stored state.
      if (location.pathname === '/phone.html' && sessionStorage.length === 0) {
        for (const [key, value] of Object.entries(items)) {
          sessionStorage.setItem(key, JSON.stringify(value));
        }
      }
    }, storageItems);
    await page.goto('/phone.html');
    return new Phone(page);
  }

  /** Calls one of the fake device's controls. */
  async control<Name extends keyof DeviceControls>(
    name: Name,
    ...parameters: Parameters<DeviceControls[Name]>
  ): Promise<ReturnType<DeviceControls[Name]>> {
    return this.page.evaluate(
      ([controlName, values]) =>
        Reflect.apply(window.fakeDevice[controlName], undefined, values),
      [name as keyof DeviceControls, parameters as unknown[]] as const,
    );
  }

  updateDevice(update: DeviceUpdate): Promise<void> {
    return this.control('update', update);
  }

  getDeviceState(): Promise<DeviceState> {
    return this.control('getState');
  }

  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  /** Android's back button, for modals and `BackHandler` listeners. */
  pressBack(): Promise<void> {
    return this.page.keyboard.press('Escape');
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  openTab(name: 'Map' | 'Chats' | 'Safety' | 'Profile'): Promise<void> {
    return this.page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
  }

  /** Presses `trigger`, then answers the image picker with the files at `paths`. */
  async pickImages(trigger: Locator, paths: string[]): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      trigger.click(),
    ]);
    await fileChooser.setFiles(paths);
  }
}
