import { useCallback, useRef, useState } from 'react';

import { MAXIMUM_VIDEO_DURATION_SEC } from '../../config/mediaLimits';
import type {
  CameraErrorReason,
  CameraViewfinderHandle,
  CameraViewfinderProps,
  LocalMedia,
  MediaKind,
} from '../../device/types';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsAppActive } from '../../store/ui/appStateSlice';

export interface CameraSession {
  mode: MediaKind;
  isReady: boolean;
  isCapturing: boolean;
  isRecording: boolean;
  hasCaptureFailed: boolean;
  errorReason: CameraErrorReason | null;
  capturedMedia: LocalMedia[];
  viewfinderProps: CameraViewfinderProps;
  selectMode: (mode: MediaKind) => void;
  captureMedia: () => Promise<void>;
  stopRecording: () => void;
  restartCamera: () => void;
}

type CaptureStatus = 'idle' | 'capturing' | 'failed';

export function useCameraSession(
  initialMode: MediaKind,
  onCapture: (media: LocalMedia) => void,
): CameraSession {
  const isAppActive = useAppSelector(selectIsAppActive);
  const viewfinderRef = useRef<CameraViewfinderHandle>(null);
  const [mode, setMode] = useState(initialMode);
  const [isReady, setIsReady] = useState(false);
  const [errorReason, setErrorReason] = useState<CameraErrorReason | null>(
    null,
  );
  const [captureStatus, setCaptureStatus] = useState<CaptureStatus>('idle');
  const [capturedMedia, setCapturedMedia] = useState<LocalMedia[]>([]);
  const handleReady = useCallback(() => setIsReady(true), []);
  const isCapturing = captureStatus === 'capturing';

  function selectMode(nextMode: MediaKind): void {
    if (!isCapturing) {
      setMode(nextMode);
      setCaptureStatus('idle');
    }
  }

  async function captureMedia(): Promise<void> {
    const viewfinder = viewfinderRef.current;
    if (viewfinder === null) {
      return;
    }
    setCaptureStatus('capturing');
    try {
      const media =
        mode === 'photo'
          ? await viewfinder.takePhoto()
          : await viewfinder.startRecording(MAXIMUM_VIDEO_DURATION_SEC);
      setCapturedMedia(previousMedia => [...previousMedia, media]);
      setCaptureStatus('idle');
      onCapture(media);
    } catch {
      setCaptureStatus('failed');
    }
  }

  function stopRecording(): void {
    viewfinderRef.current
      ?.stopRecording()
      .catch(() => setCaptureStatus('failed'));
  }

  function restartCamera(): void {
    setIsReady(false);
    setCaptureStatus('idle');
    setErrorReason(null);
  }

  return {
    mode,
    isReady,
    isCapturing,
    isRecording: isCapturing && mode === 'video' && errorReason === null,
    hasCaptureFailed: captureStatus === 'failed',
    errorReason,
    capturedMedia,
    viewfinderProps: {
      ref: viewfinderRef,
      isActive: isAppActive,
      onReady: handleReady,
      onError: setErrorReason,
    },
    selectMode,
    captureMedia,
    stopRecording,
    restartCamera,
  };
}
