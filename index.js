import { AppRegistry } from 'react-native';

import { name as appName, releaseApiUrl } from './app.json';
import { App } from './src/App';
import { resolveApiUrl } from './src/config/apiUrl';
import { createNativeDeviceAdapters } from './src/device/native/createNativeDeviceAdapters';
import { createStore } from './src/store/createStore';

const apiUrl = resolveApiUrl({ isDebugBuild: __DEV__, releaseApiUrl });
const device = createNativeDeviceAdapters(apiUrl);
// Android can mount NativeApp again in the same process, which must not start a second store.
const store = createStore({ device, apiUrl });

function NativeApp() {
  return <App store={store} device={device} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
