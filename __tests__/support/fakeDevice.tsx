import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';

import type {
  CameraPermission,
  CameraViewfinderHandle,
  CameraViewfinderProps,
  CheckoutWebViewProps,
  Connectivity,
  DeviceAdapters,
  ExternalLinking,
  KeyValueStorage,
  LocalMedia,
  MediaPicker,
  TokenStorage,
  VideoPlayerProps,
} from '../../src/device/types';

interface FakeConnectivity extends Connectivity {
  setConnected(isConnected: boolean): void;
}

interface FakeKeyValueStorage extends KeyValueStorage {
  /** Returns the values of all keys, concatenated. */
  getStoredText(): string;
}

export interface FakeDevice extends DeviceAdapters {
  keyValueStorage: FakeKeyValueStorage;
  connectivity: FakeConnectivity;
  linking: jest.Mocked<ExternalLinking>;
  mediaPicker: jest.Mocked<MediaPicker>;
  cameraPermission: jest.Mocked<CameraPermission>;
  viewfinderHandle: jest.Mocked<CameraViewfinderHandle>;
}

interface FakeDeviceOptions {
  token?: string | null;
  isConnected?: boolean;
}

export function createFakeDevice({
  token = null,
  isConnected = true,
}: FakeDeviceOptions = {}): FakeDevice {
  const viewfinderHandle = createFakeViewfinderHandle();

  function FakeCameraViewfinder({
    ref,
    onReady,
    ...props
  }: CameraViewfinderProps): ReactElement {
    useImperativeHandle(ref, () => viewfinderHandle);
    useEffect(() => onReady(), [onReady]);
    return <View testID="camera-viewfinder" {...props} />;
  }

  return {
    tokenStorage: createFakeTokenStorage(token),
    keyValueStorage: createFakeKeyValueStorage(),
    connectivity: createFakeConnectivity(isConnected),
    linking: {
      openUrl: jest.fn().mockResolvedValue(true),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    mediaPicker: {
      pickMedia: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    },
    cameraPermission: {
      getStatus: jest.fn().mockResolvedValue('granted'),
      requestAccess: jest.fn().mockResolvedValue('granted'),
    },
    viewfinderHandle,
    CameraViewfinder: FakeCameraViewfinder,
    VideoPlayer: FakeVideoPlayer,
    CheckoutWebView: FakeCheckoutWebView,
  };
}

export function buildLocalPhoto(name = 'photo.jpg'): LocalMedia {
  const uri = `file:///cache/${name}`;
  return {
    kind: 'photo',
    filePart: { uri, name, type: 'image/jpeg' },
    previewUri: uri,
    durationSec: null,
    sizeBytes: 400_000,
  };
}

export function buildLocalVideo(
  overrides: Partial<LocalMedia> = {},
): LocalMedia {
  const uri = 'file:///cache/video.mp4';
  return {
    kind: 'video',
    filePart: { uri, name: 'video.mp4', type: 'video/mp4' },
    previewUri: uri,
    durationSec: 20,
    sizeBytes: 6_000_000,
    ...overrides,
  };
}

function createFakeTokenStorage(initialToken: string | null): TokenStorage {
  let storedToken = initialToken;
  return {
    getToken: () => Promise.resolve(storedToken),
    setToken(token) {
      storedToken = token;
      return Promise.resolve();
    },
    removeToken() {
      storedToken = null;
      return Promise.resolve();
    },
  };
}

function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const items = new Map<string, string>();
  return {
    getStoredText: () => [...items.values()].join(),
    getItem: key => Promise.resolve(items.get(key) ?? null),
    setItem(key, value) {
      items.set(key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      items.delete(key);
      return Promise.resolve();
    },
  };
}

function createFakeConnectivity(initialState: boolean): FakeConnectivity {
  const listeners = new Set<(isConnected: boolean) => void>();
  let currentState = initialState;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentState);
      return () => {
        listeners.delete(listener);
      };
    },
    setConnected(isConnected) {
      currentState = isConnected;
      listeners.forEach(listener => listener(isConnected));
    },
  };
}

function createFakeViewfinderHandle(): jest.Mocked<CameraViewfinderHandle> {
  let resolveRecording: ((video: LocalMedia) => void) | undefined;
  return {
    takePhoto: jest.fn().mockResolvedValue(buildLocalPhoto()),
    startRecording: jest.fn().mockImplementation(
      () =>
        new Promise(resolve => {
          resolveRecording = resolve;
        }),
    ),
    stopRecording: jest.fn(() => {
      resolveRecording?.(buildLocalVideo());
      return Promise.resolve();
    }),
  };
}

// The fake views keep their callbacks as props, so that fireEvent can call them.

function FakeVideoPlayer(props: VideoPlayerProps): ReactElement {
  return <View testID="video-player" {...props} />;
}

function FakeCheckoutWebView(props: CheckoutWebViewProps): ReactElement {
  return <View testID="checkout-web-view" {...props} />;
}
