import { Platform } from 'react-native';

afterEach(() => {
  Platform.OS = 'ios';
});

/** Lasts until the end of the current test. */
export function setPlatform(platform: 'android' | 'ios'): void {
  Platform.OS = platform;
}
