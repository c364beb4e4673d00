import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { CameraModal } from '../../../src/components/camera/CameraModal';
import {
  appBackgrounded,
  appResumed,
} from '../../../src/store/ui/appStateSlice';
import {
  buildLocalPhoto,
  buildLocalVideo,
  createFakeDevice,
  type FakeDevice,
} from '../../support/fakeDevice';
import { renderWithProviders } from '../../support/renderWithProviders';
import { advanceTime, flushUpdates } from '../../support/timers';
import { pressButton, pressTab } from '../../support/userActions';

const onCapture = jest.fn();
const onClose = jest.fn();
let device: FakeDevice;

beforeEach(() => {
  device = createFakeDevice();
});

async function renderCamera(
  props?: Partial<ComponentProps<typeof CameraModal>>,
) {
  const context = renderWithProviders(
    <CameraModal
      initialMode="photo"
      remainingPhotoCount={12}
      remainingVideoCount={2}
      onCapture={onCapture}
      onClose={onClose}
      {...props}
    />,
    { device },
  );
  await flushUpdates();
  return context;
}

function getViewfinder() {
  return screen.getByTestId('camera-viewfinder');
}

describe('photos', () => {
  it('delivers and counts several photos in a row', async () => {
    await renderCamera();

    await pressButton('Take photo');
    await pressButton('Take photo');

    expect(onCapture).toHaveBeenNthCalledWith(2, buildLocalPhoto());
    expect(screen.getByLabelText('2 added to the listing')).toBeOnTheScreen();
  });

  it('ignores the shutter while a photo is being saved', async () => {
    device.viewfinderHandle.takePhoto.mockReturnValue(new Promise(() => {}));
    await renderCamera();

    await pressButton('Take photo');
    await pressButton('Take photo');

    expect(device.viewfinderHandle.takePhoto).toHaveBeenCalledTimes(1);
  });

  it('disables the shutter at the limit and says why', async () => {
    await renderCamera({ remainingPhotoCount: 0 });

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
    expect(screen.getByText(/Remove a photo/)).toBeOnTheScreen();
  });

  it('reports a photo that was not saved', async () => {
    device.viewfinderHandle.takePhoto.mockRejectedValue(new Error('Disk full'));
    await renderCamera();

    await pressButton('Take photo');

    expect(screen.getByText(/The photo was not saved/)).toBeOnTheScreen();
  });

  it('closes on Done', async () => {
    await renderCamera();
    await pressButton('Take photo');

    await pressButton('Done');

    expect(onClose).toHaveBeenCalled();
  });
});

describe('videos', () => {
  it('shows the remaining videos in video mode', async () => {
    await renderCamera({ remainingVideoCount: 1 });

    await pressTab('Video');

    expect(screen.getByText('1 video left')).toBeOnTheScreen();
  });

  it('shows the elapsed time while recording', async () => {
    await renderCamera({ initialMode: 'video' });
    await pressButton('Start recording');

    await advanceTime(12_000);

    expect(screen.getByText('00:12 / 01:00')).toBeOnTheScreen();
  });

  it('limits a recording to 60 s', async () => {
    await renderCamera({ initialMode: 'video' });

    await pressButton('Start recording');

    expect(device.viewfinderHandle.startRecording).toHaveBeenCalledWith(60);
  });

  it('delivers the video when the recording is stopped', async () => {
    await renderCamera({ initialMode: 'video' });
    await pressButton('Start recording');

    await pressButton('Stop recording');

    expect(onCapture).toHaveBeenCalledWith(buildLocalVideo());
  });

  it('keeps a running recording when the back button is pressed', async () => {
    await renderCamera({ initialMode: 'video' });
    await pressButton('Start recording');

    fireEvent(getViewfinder(), 'requestClose');
    await flushUpdates();

    expect(onCapture).toHaveBeenCalledWith(buildLocalVideo());
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  it('offers Settings after a denial', async () => {
    device.cameraPermission.requestAccess.mockResolvedValue('denied');
    device.cameraPermission.getStatus.mockResolvedValue('denied');
    await renderCamera();

    await pressButton('Open Settings');

    expect(device.linking.openSettings).toHaveBeenCalled();
  });

  it('starts the camera after access is granted in Settings', async () => {
    device.cameraPermission.requestAccess.mockResolvedValue('denied');
    device.cameraPermission.getStatus.mockResolvedValueOnce('denied');
    const { store } = await renderCamera();

    act(() => store.dispatch(appBackgrounded()));
    act(() => store.dispatch(appResumed()));
    await flushUpdates();

    expect(getViewfinder()).toBeOnTheScreen();
  });

  it('asks again while the system can still prompt', async () => {
    device.cameraPermission.requestAccess.mockResolvedValueOnce('undetermined');
    await renderCamera();

    await pressButton('Allow camera');

    expect(getViewfinder()).toBeOnTheScreen();
  });
});

describe('availability', () => {
  it('deactivates the camera in the background', async () => {
    const { store } = await renderCamera();

    act(() => store.dispatch(appBackgrounded()));

    expect(getViewfinder()).toHaveProp('isActive', false);
  });

  it('says when the phone has no camera', async () => {
    await renderCamera();

    fireEvent(getViewfinder(), 'error', 'unavailable');

    expect(screen.getByText('No camera found')).toBeOnTheScreen();
  });

  it('restarts a failed camera on retry', async () => {
    await renderCamera();
    fireEvent(getViewfinder(), 'error', 'failed');

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});
