import DeviceInfo from 'react-native-device-info';

import { deviceInfoGateway } from './deviceInfo';

jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));

test('reads the regional settings from react-native-localize', () => {
  expect(deviceInfoGateway.getRegion()).toBe('US');
  expect(deviceInfoGateway.getTimeZone()).toBe('Europe/Paris');
  expect(deviceInfoGateway.getLocale()).toBe('en-US');
});

test.each([
  [0.8699, 87],
  [0, 0],
  [-1, null],
])('translates the battery level %d to %s', async (level, expected) => {
  DeviceInfo.getBatteryLevel.mockResolvedValue(level);

  expect(await deviceInfoGateway.getBatteryPercent()).toBe(expected);
});
