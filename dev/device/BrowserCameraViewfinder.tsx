import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';

import type { CameraViewfinderProps } from '../../src/device/types';
import {
  isMissingCameraError,
  openCameraStream,
  recordVideo,
  stopStream,
} from './cameraStream';
import { FILL_PARENT_STYLE } from './fillParentStyle';
import { createLocalMedia, encodePhoto } from './mediaFiles';

export function BrowserCameraViewfinder({
  ref,
  isActive,
  onReady,
  onError,
}: CameraViewfinderProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const reportError = useEffectEvent((error: unknown) =>
    onError(isMissingCameraError(error) ? 'unavailable' : 'failed'),
  );

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || video === null) {
      return undefined;
    }
    const pendingStream = openCameraStream();
    pendingStream.then(
      stream => {
        video.srcObject = stream;
      },
      (error: unknown) => reportError(error),
    );
    return () => {
      pendingStream.then(stopStream, () => undefined);
    };
  }, [isActive]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (videoRef.current === null) {
        throw new Error('takePhoto was called after the viewfinder unmounted');
      }
      return createLocalMedia('photo', await encodePhoto(videoRef.current));
    },
    async startRecording(maxDurationSec) {
      const stream = videoRef.current?.srcObject;
      if (!(stream instanceof MediaStream)) {
        throw new Error('startRecording was called before onReady');
      }
      recorderRef.current = new MediaRecorder(stream, {
        mimeType: 'video/mp4',
      });
      return recordVideo(recorderRef.current, maxDurationSec);
    },
    stopRecording: () => Promise.resolve(recorderRef.current?.stop()),
  }));

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={FILL_PARENT_STYLE}
    />
  );
}
