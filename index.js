// Must be first: it defines crypto.getRandomValues for the modules below.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { readBuildConfig } from './src/config/buildConfig';
import { createNativeGateways } from './src/gateways/native';

// Android destroys the activity, and with it the React tree, while a live share
// continues. Module scope lasts as long as the process.
const config = readBuildConfig();
const gateways = createNativeGateways(config);

function Root() {
  return <App gateways={gateways} config={config} />;
}

AppRegistry.registerComponent(appName, () => Root);
