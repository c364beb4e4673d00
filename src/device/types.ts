import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** Everything that the app needs from the phone. The entry point supplies it. */
export interface DeviceAdapters {
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  connectivity: Connectivity;
  linking: ExternalLinking;
  mediaPicker: MediaPicker;
  cameraPermission: CameraPermission;
  CameraViewfinder: ComponentType<CameraViewfinderProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  CheckoutWebView: ComponentType<CheckoutWebViewProps>;
}

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}

/** Unencrypted storage, in the shape that redux-persist expects. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Reports the current state, then each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface ExternalLinking {
  /** Resolves false when no installed app handles url. */
  openUrl(url: string): Promise<boolean>;
  openSettings(): Promise<void>;
}

export type MediaKind = 'photo' | 'video';

/** A value for FormData.append. React Native streams a file from its uri. */
export type FilePart = { uri: string; name: string; type: string } | Blob;

export interface LocalMedia {
  kind: MediaKind;
  filePart: FilePart;
  /** A source for Image when kind is photo, and for VideoPlayer when it is video. */
  previewUri: string;
  durationSec: number | null;
  sizeBytes: number | null;
}

export interface MediaPickerOptions {
  kind: MediaKind;
  /** At least 1. The picker of older Android versions can return more items. */
  selectionLimit: number;
}

type MediaPickerResult =
  | { status: 'picked'; items: LocalMedia[] }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'failed' };

export interface MediaPicker {
  /** Opens the photo library. Never rejects. */
  pickMedia(options: MediaPickerOptions): Promise<MediaPickerResult>;
}

/** Only Settings can change the denied status. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface CameraPermission {
  getStatus(): Promise<PermissionStatus>;
  /** Also asks for the microphone. Without that permission, videos are silent. */
  requestAccess(): Promise<PermissionStatus>;
}

export interface CameraViewfinderHandle {
  takePhoto(): Promise<LocalMedia>;
  /** Resolves when the recording ends: on stopRecording, or after maxDurationSec. */
  startRecording(maxDurationSec: number): Promise<LocalMedia>;
  stopRecording(): Promise<void>;
}

export type CameraErrorReason = 'unavailable' | 'failed';

/** The viewfinder fills its parent. Mount it only once the permission is granted. */
export interface CameraViewfinderProps {
  ref: Ref<CameraViewfinderHandle>;
  isActive: boolean;
  onReady: () => void;
  onError: (reason: CameraErrorReason) => void;
}

/** The player starts when it mounts and shows the platform's controls. */
export interface VideoPlayerProps {
  uri: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  onLoad?: () => void;
  onError: () => void;
}

/** The web view fills its parent. Remount it to retry after onLoadError. */
export interface CheckoutWebViewProps {
  url: string;
  accessibilityLabel: string;
  /** Called with the absolute URL of each page that has loaded, the first included. */
  onNavigate: (url: string) => void;
  onLoadError: () => void;
  /** Called for a link that belongs to another app, such as upi: or tel:. */
  onExternalLink: (url: string) => void;
}
