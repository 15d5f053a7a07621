import { Linking, Platform } from 'react-native';
import { send, type SendSmsOptions } from 'react-native-sms';

import type { SmsGateway, TextMessage } from '..';

const IOS_REFUSAL_TIMEOUT_MS = 500;

function buildOptions(message: TextMessage): SendSmsOptions {
  return {
    ...message,
    // The Android module throws without this key, and reads it only with READ_SMS.
    successTypes: [],
    allowAndroidSendWithoutReadPermission: true,
  };
}

/** Without a messaging app, the Android module throws on a native thread. */
async function openAndroidComposer(message: TextMessage): Promise<boolean> {
  if (!(await Linking.canOpenURL('sms:'))) {
    return false;
  }
  await send(buildOptions(message), () => {});
  return true;
}

/**
 * The callback fires immediately with `hasError` when the device cannot send
 * texts, and otherwise only after the composer closes.
 */
function openIosComposer(message: TextMessage): Promise<boolean> {
  return new Promise((resolve, reject) => {
    setTimeout(() => resolve(true), IOS_REFUSAL_TIMEOUT_MS);
    send(buildOptions(message), (_isSent, _isCancelled, hasError) =>
      resolve(!hasError),
    ).catch(reject);
  });
}

export const smsGateway: SmsGateway = {
  openComposer: message =>
    Platform.OS === 'android'
      ? openAndroidComposer(message)
      : openIosComposer(message),
};
