import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { DeviceState } from '../../gateways';
import { LinkedText } from '../LinkedText';
import { PermissionSelects } from '../PermissionSelects';
import { device } from './device';

interface AppContent {
  title: string;
  body: ReactNode;
}

const HOME_SCREEN: AppContent = {
  title: 'Home screen',
  body: <p>Nearish is in the background.</p>,
};

/** Returns the system app that the change from `previous` to `state` opens. */
function findOpenedApp(
  state: DeviceState,
  previous: DeviceState,
): AppContent | null {
  const getAdded = <T,>(select: (from: DeviceState) => T[]): T | undefined =>
    select(state)[select(previous).length];
  const phoneNumber = getAdded(from => from.dialedNumbers);
  const message = getAdded(from => from.composedMessages);
  const sharedText = getAdded(from => from.sharedTexts);
  const url = getAdded(from => from.openedUrls);

  if (phoneNumber) {
    return { title: 'Phone', body: <p className="number">{phoneNumber}</p> };
  }
  if (message) {
    const text = `To: ${message.recipients.join(', ')}\n\n${message.body}`;
    return { title: 'Messages', body: <LinkedText text={text} /> };
  }
  if (sharedText) {
    return { title: 'Share', body: <LinkedText text={sharedText} /> };
  }
  if (url) {
    return { title: 'Link', body: <LinkedText text={url} /> };
  }
  if (state.settingsOpenCount > previous.settingsOpenCount) {
    return { title: 'Settings', body: <PermissionSelects device={device} /> };
  }
  return null;
}

/** Covers the app while it is in the background. */
export function SystemApp() {
  const [content, setContent] = useState(HOME_SCREEN);
  const isForeground = useStore(device.store, state => state.isForeground);

  useEffect(
    () =>
      device.store.subscribe((state, previous) => {
        const openedApp = findOpenedApp(state, previous);
        if (openedApp) {
          setContent(openedApp);
          queueMicrotask(() => device.update({ isForeground: false }));
        } else if (state.isForeground && !previous.isForeground) {
          setContent(HOME_SCREEN);
        }
      }),
    [],
  );

  if (isForeground) {
    return null;
  }
  return (
    <section className="system-app" aria-label={content.title}>
      <h1>{content.title}</h1>
      {content.body}
      <button onClick={() => device.update({ isForeground: true })}>
        Back to Nearish
      </button>
    </section>
  );
}
