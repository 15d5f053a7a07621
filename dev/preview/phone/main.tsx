import '@fontsource-variable/roboto';
import './phone.css';
import './network';

import { createRoot } from 'react-dom/client';

import { App } from '../../../src/app/App';
import { PlainMapCanvas } from '../../../src/components/PlainMapCanvas';
import { StreetBackdrop } from '../../../src/components/StreetBackdrop';
import type { Gateways, MapCanvasProps } from '../../../src/gateways';
import { config } from '../config';
import { loadLaunchOptions } from '../launchOptions';
import { browserImagePicker } from './browserImagePicker';
import { device } from './device';
import { installPendingSession } from './pendingSession';
import { applyTextScale, bindBackButton } from './platform';
import { SystemUi } from './SystemUi';

function StreetMapCanvas(props: MapCanvasProps) {
  return <PlainMapCanvas {...props} backdrop={<StreetBackdrop />} />;
}

const { textScale, hasMapTiles, showsSystemApps } = loadLaunchOptions();
const gateways: Gateways = {
  ...device.gateways,
  imagePicker: browserImagePicker,
  MapCanvas: hasMapTiles ? StreetMapCanvas : null,
};

if (textScale !== 1) {
  applyTextScale(textScale);
}
bindBackButton();
await installPendingSession();

createRoot(document.getElementById('app')!).render(
  <App gateways={gateways} config={config} />,
);
createRoot(document.getElementById('system')!).render(
  <SystemUi showsSystemApps={showsSystemApps} />,
);
