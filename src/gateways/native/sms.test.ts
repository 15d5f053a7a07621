import { Linking, NativeModules, PermissionsAndroid } from 'react-native';

import { smsGateway } from './sms';
import { setPlatform } from './testing/platform';

const MESSAGE = {
  recipients: ['+5511912345678', '+12025550123'],
  body: 'Help',
};
const sendNatively = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  sendNatively.mockReset();
  NativeModules.SendSMS = { send: sendNatively };
  Linking.canOpenURL.mockResolvedValue(true);
});

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  test('opens the composer without waiting for the callback', async () => {
    expect(await smsGateway.openComposer(MESSAGE)).toBe(true);
    expect(sendNatively.mock.lastCall[0]).toMatchObject({
      ...MESSAGE,
      successTypes: [],
    });
  });

  test('does not request READ_SMS', async () => {
    const request = jest.spyOn(PermissionsAndroid, 'request');

    await smsGateway.openComposer(MESSAGE);

    expect(request).not.toHaveBeenCalled();
  });

  test('resolves to false without a messaging app', async () => {
    Linking.canOpenURL.mockResolvedValue(false);

    expect(await smsGateway.openComposer(MESSAGE)).toBe(false);
    expect(sendNatively).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  test('resolves while the composer is still open', async () => {
    const result = smsGateway.openComposer(MESSAGE);
    await jest.runAllTimersAsync();

    expect(await result).toBe(true);
    expect(sendNatively.mock.lastCall[0]).toMatchObject(MESSAGE);
  });

  test('resolves to false when the device cannot send texts', async () => {
    sendNatively.mockImplementation((_options, callback) =>
      callback(false, false, true),
    );

    expect(await smsGateway.openComposer(MESSAGE)).toBe(false);
  });
});
