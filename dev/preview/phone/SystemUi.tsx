import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { LocalNotification } from '../../../src/gateways';
import { device } from './device';
import { PermissionPrompt } from './PermissionPrompt';
import { SystemApp } from './SystemApp';

const BANNER_DURATION_MS = 4000;

function StatusBar() {
  const isOnline = useStore(device.store, state => state.isOnline);
  const batteryPercent = useStore(device.store, state => state.batteryPercent);
  return (
    <div className="status-bar" aria-hidden>
      <svg width="72" height="13" fill="currentColor">
        <g opacity={isOnline ? 1 : 0.3}>
          <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3z" />
          <path d="M32 12.5 24 3.5a12 12 0 0 1 16 0z" />
        </g>
        <rect x="46" width="23" height="12" rx="3.5" opacity="0.35" />
        <rect
          x="46"
          width={0.23 * (batteryPercent ?? 0)}
          height="12"
          rx="3.5"
        />
        <rect x="70" y="4" width="2" height="4" rx="1" opacity="0.35" />
      </svg>
    </div>
  );
}

function NotificationBanner() {
  const [banner, setBanner] = useState<LocalNotification | null>(null);
  const notifications = useStore(device.store, state => state.notifications);

  useEffect(
    () =>
      device.store.subscribe((state, previousState) => {
        const newest = state.notifications.at(-1);
        if (newest && !previousState.notifications.includes(newest)) {
          setBanner(newest);
        }
      }),
    [],
  );
  useEffect(() => {
    const timer = setTimeout(() => setBanner(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  if (banner === null || !notifications.includes(banner)) {
    return null;
  }
  // CSS draws the text, so that a test's text query matches only the app.
  return (
    <button
      className="notification-banner"
      aria-label="Notification"
      data-title={banner.title}
      data-body={banner.body}
      onClick={() => device.pressNotification(banner.id)}
    />
  );
}

/** Everything that the operating system draws over the app. */
export function SystemUi({ showsSystemApps }: { showsSystemApps: boolean }) {
  return (
    <>
      {showsSystemApps && <SystemApp />}
      <PermissionPrompt />
      <NotificationBanner />
      <StatusBar />
      <div className="home-bar" />
    </>
  );
}
