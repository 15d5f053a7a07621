import { focusManager, onlineManager } from '@tanstack/react-query';

import { createPublicClient, type HttpClient } from '../api/httpClient';
import type { AppConfig } from '../config/appConfig';
import type { Gateways } from '../gateways';
import { createDateFormatters, type DateFormatters } from '../lib/time';
import { ScopedStorage } from '../storage/ScopedStorage';
import type { Device } from './Account';
import { PermissionMonitor } from './PermissionMonitor';
import { Session } from './Session';

/** The app's state outside React. There is one per process. */
export interface Runtime extends Device {
  dateFormatters: DateFormatters;
  deviceStorage: ScopedStorage;
  publicHttp: HttpClient;
  session: Session;
}

/** Reads the device's storage and restores the session. Uses no network. */
export async function createRuntime(
  gateways: Gateways,
  config: AppConfig,
): Promise<Runtime> {
  const { appState, connectivity, deviceInfo } = gateways;
  focusManager.setEventListener(setFocused => {
    setFocused(appState.isForeground());
    return appState.onChange(setFocused);
  });
  onlineManager.setEventListener(setOnline => {
    setOnline(connectivity.isOnline());
    return connectivity.onChange(setOnline);
  });

  const permissions = new PermissionMonitor(gateways);
  const device = { config, gateways, permissions };
  const publicHttp = createPublicClient(config.apiUrl);
  const session = new Session(device, publicHttp);
  const [deviceStorage] = await Promise.all([
    ScopedStorage.loadForDevice(),
    permissions.refresh(),
  ]);
  await session.restore();
  return {
    ...device,
    dateFormatters: createDateFormatters(
      deviceInfo.getLocale(),
      deviceInfo.uses24HourClock(),
    ),
    deviceStorage,
    publicHttp,
    session,
  };
}
