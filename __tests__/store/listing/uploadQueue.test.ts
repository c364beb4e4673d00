import type { LocalMedia } from '../../../src/device/types';
import { NEW_DRAFT_ID } from '../../../src/services/listing/listingDraft';
import { toVehicleValues } from '../../../src/services/listing/vehicleForm';
import { draftEdited } from '../../../src/store/listing/listingDraftsSlice';
import {
  uploadQueued,
  uploadRemoved,
  uploadRetried,
} from '../../../src/store/listing/uploadsSlice';
import { networkChanged } from '../../../src/store/network/connectivitySlice';
import { selectToasts } from '../../../src/store/ui/toastsSlice';
import { buildOperator } from '../../support/factories/partners';
import { buildMedia, buildVehicle } from '../../support/factories/vehicles';
import {
  buildLocalPhoto,
  buildLocalVideo,
  type FakeDevice,
} from '../../support/fakeDevice';
import {
  createListingApi,
  reportProgress,
  UPLOAD_ROUTE,
} from '../../support/listingForm';
import { createTestContext } from '../../support/testContext';
import { advanceTime, flushUpdates } from '../../support/timers';

const NOT_FOUND = {
  status: 404,
  code: 'not_found',
  message: 'We could not find this vehicle.',
} as const;

async function createQueue(device?: FakeDevice) {
  const context = createTestContext({
    partner: buildOperator(),
    fakeApi: createListingApi(),
    device,
  });
  const { store } = context;
  await flushUpdates();
  store.dispatch(
    draftEdited({
      draftId: NEW_DRAFT_ID,
      values: { vehicle: toVehicleValues(buildVehicle()) },
    }),
  );

  async function queueFile(
    media: LocalMedia = buildLocalPhoto(),
    draftId = NEW_DRAFT_ID,
  ): Promise<string> {
    const { payload } = store.dispatch(uploadQueued({ draftId, media }));
    await flushUpdates();
    return payload.id;
  }

  function getStatuses(): string[] {
    return store.getState().uploads.map(upload => upload.status);
  }

  return { ...context, queueFile, getStatuses };
}

it('creates one vehicle for all files', async () => {
  const { fakeApi, queueFile } = await createQueue();

  await queueFile();
  await queueFile();

  expect(fakeApi.getRequests('POST /vehicles')).toHaveLength(1);
  expect(fakeApi.getRequests(UPLOAD_ROUTE)).toHaveLength(2);
});

it('sends a waiting photo before a waiting video', async () => {
  const { fakeApi, queueFile, getStatuses } = await createQueue();
  const firstUpload = fakeApi.deferResponse(UPLOAD_ROUTE);
  await queueFile();
  await queueFile(buildLocalVideo());
  await queueFile();
  fakeApi.deferResponse(UPLOAD_ROUTE);

  firstUpload.resolve(buildMedia());
  await flushUpdates();

  expect(getStatuses()).toEqual(['queued', 'uploading']);
});

it('retries with the same idempotency key', async () => {
  const { store, fakeApi, queueFile } = await createQueue();
  fakeApi.setTimeoutError(UPLOAD_ROUTE);
  const uploadId = await queueFile();

  store.dispatch(uploadRetried(uploadId));
  await flushUpdates();

  const keys = fakeApi
    .getRequests(UPLOAD_ROUTE)
    .flatMap(({ body }) => (body as FormData).getAll('idempotencyKey'));
  expect(keys).toEqual([uploadId, uploadId]);
});

it.each([
  { progress: 0.5, elapsedMs: 14_000, expectedStatus: 'uploading' },
  { progress: 0.5, elapsedMs: 15_000, expectedStatus: 'failed' },
  { progress: 1, elapsedMs: 59_000, expectedStatus: 'uploading' },
  { progress: 1, elapsedMs: 60_000, expectedStatus: 'failed' },
])(
  'is $expectedStatus $elapsedMs ms after progress $progress',
  async ({ progress, elapsedMs, expectedStatus }) => {
    const { fakeApi, queueFile, getStatuses } = await createQueue();
    fakeApi.deferResponse(UPLOAD_ROUTE);
    await queueFile();
    await advanceTime(10_000);

    reportProgress(fakeApi, progress);
    await advanceTime(elapsedMs);

    expect(getStatuses()).toEqual([expectedStatus]);
  },
);

it('holds a file while offline and sends it after reconnection', async () => {
  const { store, fakeApi, queueFile, getStatuses } = await createQueue();
  fakeApi.isReachable = false;
  store.dispatch(networkChanged(false));
  await queueFile();

  fakeApi.isReachable = true;
  store.dispatch(networkChanged(true));
  await flushUpdates();

  expect(fakeApi.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
  expect(getStatuses()).toEqual([]);
});

it('resumes an interrupted upload after a restart', async () => {
  const { device, fakeApi, queueFile } = await createQueue();
  fakeApi.deferResponse(UPLOAD_ROUTE);
  await queueFile();

  const restartedQueue = await createQueue(device);

  expect(restartedQueue.fakeApi.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
});

it('recreates a vehicle that the server has deleted', async () => {
  const { fakeApi, queueFile } = await createQueue();
  await queueFile();
  fakeApi.setError('POST /vehicles/vehicle-1/media', NOT_FOUND);
  fakeApi.setError('GET /vehicles/vehicle-1', NOT_FOUND);
  fakeApi.setResponse('POST /vehicles', buildVehicle({ id: 'vehicle-2' }));

  await queueFile();

  expect(fakeApi.getRequests('POST /vehicles/vehicle-2/media')).toHaveLength(1);
});

it('deletes a file that was removed while the server processed it', async () => {
  const { store, fakeApi, queueFile } = await createQueue();
  const upload = fakeApi.deferResponse(UPLOAD_ROUTE);
  const uploadId = await queueFile();
  reportProgress(fakeApi, 1);

  store.dispatch(uploadRemoved(uploadId));
  upload.resolve(buildMedia());
  await flushUpdates();

  expect(fakeApi.getRequests('DELETE /vehicles/*/media/media-1')).toHaveLength(
    1,
  );
});

it('reports a failure in a toast once its edit is closed', async () => {
  const { store, fakeApi, queueFile } = await createQueue();
  fakeApi.setTimeoutError(UPLOAD_ROUTE);

  await queueFile(buildLocalPhoto(), 'vehicle-1');

  expect(selectToasts(store.getState())).toMatchObject([
    { title: 'A photo did not upload' },
  ]);
});
