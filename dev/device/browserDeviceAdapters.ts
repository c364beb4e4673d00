import type {
  Connectivity,
  DeviceAdapters,
  ExternalLinking,
  KeyValueStorage,
  TokenStorage,
} from '../../src/device/types';
import { BrowserCameraViewfinder } from './BrowserCameraViewfinder';
import { BrowserCheckoutWebView } from './BrowserCheckoutWebView';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';
import { cameraPermission } from './cameraPermission';
import { mediaPicker } from './mediaPicker';

const TOKEN_KEY = 'sessionToken';

// sessionStorage gives each tab its own account, and a reload acts as a restart.
const keyValueStorage: KeyValueStorage = {
  getItem: key => Promise.resolve(sessionStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(sessionStorage.setItem(key, value)),
  removeItem: key => Promise.resolve(sessionStorage.removeItem(key)),
};

const tokenStorage: TokenStorage = {
  getToken: () => keyValueStorage.getItem(TOKEN_KEY),
  setToken: token => keyValueStorage.setItem(TOKEN_KEY, token),
  removeToken: () => keyValueStorage.removeItem(TOKEN_KEY),
};

const connectivity: Connectivity = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

// The preview acts as a phone with no dialler, UPI app or Settings app.
const linking: ExternalLinking = {
  openUrl: () => Promise.resolve(false),
  openSettings: () => Promise.resolve(),
};

export const browserDeviceAdapters: DeviceAdapters = {
  tokenStorage,
  keyValueStorage,
  connectivity,
  linking,
  mediaPicker,
  cameraPermission,
  CameraViewfinder: BrowserCameraViewfinder,
  VideoPlayer: BrowserVideoPlayer,
  CheckoutWebView: BrowserCheckoutWebView,
};
