import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Modal from 'react-native-modal';

import { ThemeProvider } from '../theme';
import { Sheet } from './Sheet';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', [0, 1]],
  ['android', [1, 1]],
])(
  'on %s, onClosed fires once the native modal is gone',
  (os, expectedCounts) => {
    jest.replaceProperty(Platform, 'OS', os);
    const onClosed = jest.fn();
    render(
      <ThemeProvider preference="dark">
        <Sheet
          isVisible
          onDismiss={jest.fn()}
          onClosed={onClosed}
          children={null}
        />
      </ThemeProvider>,
    );
    const { onModalHide, onDismiss } = screen.UNSAFE_getByType(Modal).props;

    const callCounts = [onModalHide, onDismiss].map(fireCallback => {
      fireCallback?.();
      return onClosed.mock.calls.length;
    });

    expect(callCounts).toEqual(expectedCounts);
  },
);
