import { Linking } from 'react-native';

import { dialerGateway, linkGateway } from './links';

test('opens the dialer with the number', async () => {
  Linking.openURL.mockResolvedValue(true);

  expect(await dialerGateway.openDialer('190')).toBe(true);
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:190');
});

test('resolves to false when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));

  expect(await linkGateway.openUrl('mailto:help@example.com')).toBe(false);
});
