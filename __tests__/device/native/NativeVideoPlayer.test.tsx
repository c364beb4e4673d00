import { render, screen } from '@testing-library/react-native';

import { NativeVideoPlayer } from '../../../src/device/native/NativeVideoPlayer';

jest.mock('react-native-video', () => 'Video');

const VIDEO_URL = 'https://api.example.com/media/1.mp4';

it('plays uri with the platform controls', () => {
  render(
    <NativeVideoPlayer
      uri={VIDEO_URL}
      accessibilityLabel="Video"
      onError={jest.fn()}
    />,
  );

  expect(screen.getByLabelText('Video').props).toMatchObject({
    source: { uri: VIDEO_URL },
    controls: true,
  });
});

it('passes the playback callbacks to the player', () => {
  const callbacks = { onLoad: jest.fn(), onError: jest.fn() };

  render(
    <NativeVideoPlayer
      uri={VIDEO_URL}
      accessibilityLabel="Video"
      {...callbacks}
    />,
  );

  expect(screen.getByLabelText('Video').props).toMatchObject(callbacks);
});
