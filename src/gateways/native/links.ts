import { Linking } from 'react-native';

import type { DialerGateway, LinkGateway } from '..';

// `canOpenURL` can answer false for a URL that opens, which must never block an
// emergency call. `openURL` rejects when no app handles the URL.
function openUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

export const linkGateway: LinkGateway = { openUrl };

export const dialerGateway: DialerGateway = {
  openDialer: phoneNumber => openUrl(`tel:${encodeURIComponent(phoneNumber)}`),
};
