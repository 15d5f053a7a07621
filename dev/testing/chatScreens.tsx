import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';

import { ChatScreen } from '../../src/screens/main/ChatScreen';
import { advanceTime, ANA, launchChat } from './chat';
import { renderInRuntime, type RouteOptions } from './renderScreen';
import type { SignedInOptions } from './testRuntime';

type Launch = Awaited<ReturnType<typeof launchChat>>;
type RenderOptions = SignedInOptions & RouteOptions & { launch?: Launch };

const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 5000 };
const ROW_LAYOUT = { ...LIST_LAYOUT, height: 64 };
const SCROLL_AT_START = {
  contentOffset: { x: 0, y: 0 },
  contentSize: LIST_LAYOUT,
  layoutMeasurement: LIST_LAYOUT,
};
const DESTINATIONS = ['Chat', 'ChatRequests', 'MemberProfile', 'Report'];
/**
 * In Jest, `requestAnimationFrame` is a zero timeout, so a millisecond is a
 * frame. Legend List aborts its initial scroll after 8 frames without a layout.
 */
const FRAME_MS = 1;
const SETTLE_FRAME_COUNT = 5;

// The mocked scroll view has no native node, which Reanimated warns about.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

/**
 * Sends the native events that Legend List waits for: layouts before it shows
 * rows, and a scroll event before it ends its initial scroll.
 */
function layOutLists(): void {
  for (const list of screen.queryAllByTestId(/-list$/)) {
    fireEvent(list, 'layout', { nativeEvent: { layout: LIST_LAYOUT } });
    const rows = list.findAll(
      node => String(node.type) === 'View' && node.props.onLayout,
    );
    act(() =>
      rows.forEach(row =>
        row.props.onLayout({ nativeEvent: { layout: ROW_LAYOUT } }),
      ),
    );
    fireEvent.scroll(list, { nativeEvent: SCROLL_AT_START });
  }
}

/** Runs `action`, then the requests and renders that follow from it. */
export async function runAndSettle(action?: () => unknown): Promise<void> {
  await act(async () => {
    action?.();
    await advanceTime();
  });
  for (let frame = 0; frame < SETTLE_FRAME_COUNT; frame++) {
    layOutLists();
    await act(() => advanceTime(FRAME_MS));
  }
}

export function pressButton(name: string | RegExp): Promise<void> {
  const button = screen.getAllByRole('button', { name }).at(-1)!;
  return runAndSettle(() => fireEvent.press(button));
}

/** Renders `Screen` with chat running; in `launch`, if there is one already. */
export async function renderChatScreen(
  Screen: ComponentType<any>,
  options: RenderOptions = {},
) {
  const launch = options.launch ?? (await launchChat(options));
  const rendered = await renderInRuntime(launch.runtime, Screen, {
    destinations: DESTINATIONS,
    ...options,
  });
  await runAndSettle();
  return { ...launch, ...rendered };
}

/** Renders the thread with `ANA`. */
export function renderThread(options?: RenderOptions) {
  const params = { userId: ANA.userId, preview: ANA };
  return renderChatScreen(ChatScreen, { params, ...options });
}

export function typeMessage(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

export function sendMessage(text: string): Promise<void> {
  typeMessage(text);
  return pressButton('Send');
}
