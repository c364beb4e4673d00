import { screen } from '@testing-library/react-native';

import { buildMedia, buildVehicle } from '../../support/factories/vehicles';
import { buildLocalPhoto, buildLocalVideo } from '../../support/fakeDevice';
import {
  addFromLibrary,
  continueToTermsStep,
  openMediaStep,
  reportProgress,
  UPLOAD_ROUTE,
} from '../../support/listingForm';
import { flushUpdates } from '../../support/timers';
import { pressButton } from '../../support/userActions';

it('shows the progress of an upload', async () => {
  const { device, fakeApi } = await openMediaStep();
  fakeApi.deferResponse(UPLOAD_ROUTE);
  await addFromLibrary(device, buildLocalPhoto());

  reportProgress(fakeApi, 0.64);

  expect(screen.getByText('64%')).toBeOnTheScreen();
});

it('uploads a photo that is taken with the camera', async () => {
  const { fakeApi } = await openMediaStep();
  await pressButton('Add photos from the camera');

  await pressButton('Take photo');

  expect(fakeApi.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
});

it('uploads a failed photo when it is tapped', async () => {
  const { device, fakeApi } = await openMediaStep();
  fakeApi.setConnectionError(UPLOAD_ROUTE);
  await addFromLibrary(device, buildLocalPhoto());
  fakeApi.setResponse(UPLOAD_ROUTE, buildMedia());

  await pressButton('Retry Photo 1');

  expect(
    screen.getByRole('button', { name: 'Photo 1, cover' }),
  ).toBeOnTheScreen();
});

it("shows the server's reason for rejecting a file", async () => {
  const { device, fakeApi } = await openMediaStep();
  fakeApi.setError(UPLOAD_ROUTE, {
    status: 422,
    code: 'validation_failed',
    message: 'This photo is damaged.',
  });

  await addFromLibrary(device, buildLocalPhoto());

  expect(screen.getByText('This photo is damaged.')).toBeOnTheScreen();
});

it.each([
  { status: 413, code: 'payload_too_large' },
  {
    status: 422,
    code: 'validation_failed',
    details: { fields: { file: 'Damaged' } },
  },
] as const)('offers no retry for a file rejected with $code', async error => {
  const { device, fakeApi } = await openMediaStep();
  fakeApi.setError(UPLOAD_ROUTE, { ...error, message: 'Choose another file.' });

  await addFromLibrary(device, buildLocalPhoto());

  expect(screen.getByText('Rejected')).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
});

it('offers a retry after a rejection that is not about the file', async () => {
  const { device, fakeApi } = await openMediaStep();
  fakeApi.setError(UPLOAD_ROUTE, {
    status: 409,
    code: 'media_limit_reached',
    message: 'A listing can have at most 12 photos.',
  });

  await addFromLibrary(device, buildLocalPhoto());

  expect(screen.getByText('Retry')).toBeOnTheScreen();
});

it.each([
  [
    'a video over 60 s',
    [buildLocalVideo({ durationSec: 75 })],
    /75 seconds long/,
    0,
  ],
  [
    'a video over 200 MB',
    [buildLocalVideo({ sizeBytes: 300_000_000 })],
    /larger than 200 MB/,
    0,
  ],
  ['a third video', Array(3).fill(buildLocalVideo()), /over the limit of 2/, 2],
  [
    'a thirteenth photo',
    Array(13).fill(buildLocalPhoto()),
    /over the limit of 12/,
    12,
  ],
])('does not upload %s', async (_name, files, message, expectedCount) => {
  const { device, fakeApi } = await openMediaStep();

  await addFromLibrary(device, ...files);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(fakeApi.getRequests(UPLOAD_ROUTE)).toHaveLength(expectedCount);
});

it('links to Settings when library access is denied', async () => {
  const { device } = await openMediaStep();
  device.mediaPicker.pickMedia.mockResolvedValueOnce({ status: 'denied' });
  await pressButton('Add photos from the library');

  await pressButton('Open Settings');

  expect(device.linking.openSettings).toHaveBeenCalled();
});

it.each([
  ['Make cover', 'POST /vehicles/vehicle-1/media/media-2/cover'],
  ['Remove photo', 'DELETE /vehicles/vehicle-1/media/media-2'],
] as const)('applies %s to the tapped photo', async (label, route) => {
  const { device, fakeApi } = await openMediaStep();
  fakeApi.setResponse(route, buildVehicle());
  await addFromLibrary(device, buildLocalPhoto(), buildLocalPhoto());
  await pressButton('Photo 2');

  await pressButton(label);

  expect(fakeApi.getRequests(route)).toHaveLength(1);
});

describe('saving during an upload', () => {
  async function saveDuringUpload() {
    const { device, fakeApi } = await openMediaStep();
    const upload = fakeApi.deferResponse(UPLOAD_ROUTE);
    await addFromLibrary(device, buildLocalPhoto());
    await continueToTermsStep();
    await pressButton('Save listing');
    return { fakeApi, upload };
  }

  it('waits for the upload', async () => {
    const { fakeApi } = await saveDuringUpload();

    expect(screen.getByText(/when 1 upload finishes/)).toBeOnTheScreen();
    expect(fakeApi.getRequests('POST /auctions')).toEqual([]);
  });

  it('continues when the upload finishes', async () => {
    const { upload } = await saveDuringUpload();

    upload.resolve(buildMedia());
    await flushUpdates();

    expect(screen.getByText('Listing scheduled')).toBeOnTheScreen();
  });

  it('returns to the media step when the upload fails', async () => {
    const { fakeApi, upload } = await saveDuringUpload();

    upload.reject({ status: 500, code: 'internal_error', message: 'Failed' });
    await flushUpdates();

    expect(screen.getByText(/1 photo did not upload/)).toBeOnTheScreen();
    expect(fakeApi.getRequests('POST /auctions')).toEqual([]);
  });

  it('is abandoned when the form is closed', async () => {
    const { fakeApi, upload } = await saveDuringUpload();

    await pressButton('Close listing');
    upload.resolve(buildMedia());
    await flushUpdates();

    expect(fakeApi.getRequests('POST /auctions')).toEqual([]);
  });
});
