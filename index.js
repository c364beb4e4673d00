import { AppRegistry } from 'react-native';

import { name as appName, releaseApiUrl } from './app.json';
import { App } from './src/App';
import { resolveApiUrl } from './src/config/apiUrl';
import { createNativeDeviceAdapters } from './src/device/native/createNativeDeviceAdapters';

const apiUrl = resolveApiUrl({ isDebugBuild: __DEV__, releaseApiUrl });
const device = createNativeDeviceAdapters(apiUrl);

function NativeApp() {
  return <App device={device} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
