import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useMicrophonePermission,
  usePhotoOutput,
  useVideoOutput,
  VisionCamera,
  type Recorder,
} from 'react-native-vision-camera';

import type { CameraErrorReason, CameraViewfinderProps } from '../types';
import { captureDownscaledPhoto, recordVideo } from './cameraCapture';

/** About 19 MB for a 60 s video. */
const VIDEO_BITS_PER_SECOND = 2_500_000;

export function NativeCameraViewfinder({
  ref,
  isActive,
  onReady,
  onError,
}: CameraViewfinderProps): ReactElement {
  const microphonePermission = useMicrophonePermission();
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });
  const videoOutput = useVideoOutput({
    targetResolution: CommonResolutions.HD_16_9,
    targetBitRate: VIDEO_BITS_PER_SECOND,
    fileType: 'mp4',
    enableAudio: microphonePermission.hasPermission,
  });
  const recorderRef = useRef<Recorder>(null);

  useImperativeHandle(ref, () => ({
    takePhoto: () => captureDownscaledPhoto(photoOutput),
    async startRecording(maxDurationSec) {
      recorderRef.current = await videoOutput.createRecorder({
        maxDuration: maxDurationSec,
      });
      return recordVideo(recorderRef.current, maxDurationSec);
    },
    async stopRecording() {
      if (recorderRef.current?.isRecording) {
        await recorderRef.current.stopRecording();
      }
    },
  }));

  return (
    <Camera
      device="back"
      outputs={[photoOutput, videoOutput]}
      isActive={isActive}
      resizeMode="contain"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={onReady}
      onError={() => getErrorReason().then(onError)}
      style={StyleSheet.absoluteFill}
    />
  );
}

async function getErrorReason(): Promise<CameraErrorReason> {
  try {
    const deviceFactory = await VisionCamera.createDeviceFactory();
    return deviceFactory.getDefaultCamera('back') ? 'failed' : 'unavailable';
  } catch {
    return 'failed';
  }
}
