import Clipboard from '@react-native-clipboard/clipboard';

import type { ClipboardGateway } from '..';

export const clipboardGateway: ClipboardGateway = {
  copyText: text => Clipboard.setString(text),
};
