import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceAdapters } from '../types';
import { cameraPermission } from './cameraPermission';
import { createConnectivity } from './connectivity';
import { linking } from './linking';
import { mediaPicker } from './mediaPicker';
import { NativeCameraViewfinder } from './NativeCameraViewfinder';
import { NativeCheckoutWebView } from './NativeCheckoutWebView';
import { NativeVideoPlayer } from './NativeVideoPlayer';
import { createTokenStorage } from './tokenStorage';

export function createNativeDeviceAdapters(apiUrl: string): DeviceAdapters {
  return {
    tokenStorage: createTokenStorage(AsyncStorage),
    // The library excludes its default storage from iCloud backups.
    keyValueStorage: AsyncStorage,
    connectivity: createConnectivity(apiUrl),
    linking,
    mediaPicker,
    cameraPermission,
    CameraViewfinder: NativeCameraViewfinder,
    VideoPlayer: NativeVideoPlayer,
    CheckoutWebView: NativeCheckoutWebView,
  };
}
