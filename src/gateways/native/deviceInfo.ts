import DeviceInfo from 'react-native-device-info';
import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';

import type { DeviceInfoGateway } from '..';

export const deviceInfoGateway: DeviceInfoGateway = {
  getRegion: getCountry,
  getTimeZone,
  getLocale: () => getLocales()[0]?.languageTag ?? 'en',
  uses24HourClock,

  async getBatteryPercent() {
    // The level is a fraction, or -1 when it is unknown.
    const level = await DeviceInfo.getBatteryLevel();
    return level < 0 ? null : Math.round(level * 100);
  },

  getAppVersion: () => DeviceInfo.getVersion(),
};
