import {
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';

import { mediaPicker } from '../../../src/device/native/mediaPicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const PHOTO_OPTIONS = { kind: 'photo', selectionLimit: 2 } as const;

function mockResponse(response: ImagePickerResponse): void {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
}

it('asks the library to downscale photos to 1920 px', async () => {
  mockResponse({ didCancel: true });

  await mediaPicker.pickMedia(PHOTO_OPTIONS);

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({
      mediaType: 'photo',
      maxWidth: 1920,
      maxHeight: 1920,
      quality: 0.8,
    }),
  );
});

it('returns a picked photo as a multipart part', async () => {
  const uri = 'file:///cache/1.jpg';
  mockResponse({ assets: [{ uri, type: 'image/jpg', fileSize: 400_000 }] });

  const result = await mediaPicker.pickMedia(PHOTO_OPTIONS);

  expect(result).toEqual({
    status: 'picked',
    items: [
      {
        kind: 'photo',
        filePart: { uri, name: 'photo.jpg', type: 'image/jpeg' },
        previewUri: uri,
        durationSec: null,
        sizeBytes: 400_000,
      },
    ],
  });
});

it("rounds a video's duration to the nearest second", async () => {
  mockResponse({ assets: [{ uri: 'file:///cache/1.mp4', duration: 60.4 }] });

  const result = await mediaPicker.pickMedia({
    kind: 'video',
    selectionLimit: 1,
  });

  expect(result).toMatchObject({ items: [{ kind: 'video', durationSec: 60 }] });
});

it('returns items beyond selectionLimit, for the form to report', async () => {
  mockResponse({
    assets: [1, 2, 3].map(index => ({ uri: `file:///${index}.jpg` })),
  });

  const result = await mediaPicker.pickMedia(PHOTO_OPTIONS);

  expect(result).toMatchObject({
    items: [
      { previewUri: 'file:///1.jpg' },
      { previewUri: 'file:///2.jpg' },
      { previewUri: 'file:///3.jpg' },
    ],
  });
});

it.each<[ImagePickerResponse, string]>([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [{ fileName: 'unreadable.jpg' }] }, 'failed'],
])('reports the response %j as %s', async (response, status) => {
  mockResponse(response);

  expect(await mediaPicker.pickMedia(PHOTO_OPTIONS)).toEqual({ status });
});
