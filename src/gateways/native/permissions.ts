import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  type PermissionStatus as LibraryStatus,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type { PermissionGateway, PermissionName, PermissionStatus } from '..';

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'PreciseLocation';

type Operation = 'check' | 'request';

function resolveIosLocation(operation: Operation): Promise<LibraryStatus> {
  return operation === 'check' ? checkIosLocation() : requestIosLocation();
}

async function checkIosLocation(): Promise<LibraryStatus> {
  const status = await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  const isReduced =
    status === 'granted' && (await checkLocationAccuracy()) === 'reduced';
  return isReduced ? 'limited' : status;
}

/** Shows one prompt at most: the first-time prompt or the accuracy prompt. */
async function requestIosLocation(): Promise<LibraryStatus> {
  if ((await checkIosLocation()) === 'limited') {
    await requestLocationAccuracy({ purposeKey: PRECISE_LOCATION_PURPOSE_KEY });
  } else {
    await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  }
  return checkIosLocation();
}

/** Android 12 and later require a first request to name both permissions. */
async function resolveAndroidLocation(
  operation: Operation,
): Promise<LibraryStatus> {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
  const statuses = await (
    operation === 'check' ? checkMultiple : requestMultiple
  )([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  const fineStatus = statuses[ACCESS_FINE_LOCATION];
  const isApproximate =
    fineStatus !== 'granted' && statuses[ACCESS_COARSE_LOCATION] === 'granted';
  return isApproximate ? 'limited' : fineStatus;
}

async function resolveLibraryStatus(
  name: PermissionName,
  operation: Operation,
): Promise<LibraryStatus> {
  const isIos = Platform.OS === 'ios';
  const resolveStatus = operation === 'check' ? check : request;
  switch (name) {
    case 'location':
      return isIos
        ? resolveIosLocation(operation)
        : resolveAndroidLocation(operation);
    case 'contacts':
      return resolveStatus(
        isIos ? PERMISSIONS.IOS.CONTACTS : PERMISSIONS.ANDROID.READ_CONTACTS,
      );
    case 'camera':
      // On Android the system's camera app takes the picture.
      return isIos ? resolveStatus(PERMISSIONS.IOS.CAMERA) : 'granted';
    case 'notifications': {
      const response = await (operation === 'check'
        ? checkNotifications()
        : requestNotifications(['alert', 'sound']));
      return response.status;
    }
  }
}

async function resolvePermission(
  name: PermissionName,
  operation: Operation,
): Promise<PermissionStatus> {
  const status = await resolveLibraryStatus(name, operation);
  return status === 'denied' ? 'requestable' : status;
}

export const permissionGateway: PermissionGateway = {
  checkPermission: name => resolvePermission(name, 'check'),
  requestPermission: name => resolvePermission(name, 'request'),
  openSettings: () => openSettings('application'),
};
