import { useRef, useState, useSyncExternalStore } from 'react';

import type { FakeDevice } from '../../gateways';
import { Select, Toggle } from '../fields';
import {
  loadLaunchOptions,
  saveLaunchOptions,
  type LaunchOptions,
} from '../launchOptions';
import { PermissionSelects } from '../PermissionSelects';
import { DemoLogins } from './DemoLogins';
import { DeviceSettings } from './DeviceSettings';
import { NotificationTray } from './NotificationTray';
import { PositionSettings } from './PositionSettings';
import { ReceivedItems } from './ReceivedItems';

const SCREEN_SIZES = ['390×844', '430×932', '360×780', '320×568'];
const TEXT_SIZES = ['100%', '130%', '160%', '200%'];
const COLOR_SCHEMES = ['dark', 'light'];
/** The bezel and the page's padding, above and below the screen. */
const FRAME_MARGIN = 56;

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

/** The phone in its frame, beside the device panel. */
export function PreviewPage() {
  const iframe = useRef<HTMLIFrameElement>(null);
  const [device, setDevice] = useState<FakeDevice>();
  const [screenSize, setScreenSize] = useState(SCREEN_SIZES[0]);
  const [colorScheme, setColorScheme] = useState(COLOR_SCHEMES[0]);
  const [options, setOptions] = useState(loadLaunchOptions);
  const pageHeight = useSyncExternalStore(subscribeToResize, () => innerHeight);
  const [width, height] = screenSize.split('×').map(Number);
  const scale = Math.min(1, pageHeight / (height + FRAME_MARGIN));

  function restartApp(): void {
    iframe.current?.contentWindow?.location.reload();
  }

  function updateOptions(update: Partial<LaunchOptions>): void {
    saveLaunchOptions({ ...options, ...update });
    setOptions(loadLaunchOptions());
    restartApp();
  }

  function erasePhone(): void {
    sessionStorage.clear();
    location.reload();
  }

  return (
    <main>
      <div className="stage" style={{ width: (width + FRAME_MARGIN) * scale }}>
        <iframe
          ref={iframe}
          title="Phone"
          src="/phone.html"
          className={height > 667 ? 'phone' : 'phone small'}
          style={{ width, height, scale, colorScheme }}
          onLoad={() => setDevice(iframe.current?.contentWindow?.fakeDevice)}
        />
      </div>
      {device && (
        <aside aria-label="Device panel">
          <div className="columns">
            <DemoLogins onSignIn={restartApp} />
            <PositionSettings device={device} />
            <section>
              <h2>Permissions</h2>
              <PermissionSelects device={device} />
            </section>
            <DeviceSettings device={device} />
            <section>
              <h2>Display</h2>
              <Select
                label="Appearance"
                options={COLOR_SCHEMES}
                value={colorScheme}
                onChange={setColorScheme}
              />
              <Select
                label="Screen"
                options={SCREEN_SIZES}
                value={screenSize}
                onChange={setScreenSize}
              />
              <Select
                label="Text size"
                options={TEXT_SIZES}
                value={`${Math.round(options.textScale * 100)}%`}
                onChange={size =>
                  updateOptions({ textScale: parseFloat(size) / 100 })
                }
              />
              <Toggle
                label="Map tiles"
                value={options.hasMapTiles}
                onChange={hasMapTiles => updateOptions({ hasMapTiles })}
              />
              <div className="buttons">
                <button onClick={restartApp}>Restart app</button>
                <button onClick={erasePhone}>Erase phone</button>
              </div>
            </section>
            <NotificationTray device={device} />
            <ReceivedItems device={device} />
          </div>
        </aside>
      )}
    </main>
  );
}
