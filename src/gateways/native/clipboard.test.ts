import Clipboard from '@react-native-clipboard/clipboard';

import { clipboardGateway } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

test('copies text', () => {
  clipboardGateway.copyText('Olá');

  expect(Clipboard.setString).toHaveBeenCalledWith('Olá');
});
