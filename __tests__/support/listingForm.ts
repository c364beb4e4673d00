import { act } from '@testing-library/react-native';
import type { AxiosProgressEvent } from 'axios';

import type { LocalMedia } from '../../src/device/types';
import type { AuctionDetail, MediaItem } from '../../src/services/generatedApi';
import { buildAuction } from './factories/auctions';
import { buildOperator } from './factories/partners';
import { buildMedia, buildVehicle } from './factories/vehicles';
import { FakeApi } from './FakeApi';
import type { FakeDevice } from './fakeDevice';
import { navigateTo, renderApp } from './renderApp';
import type { TestContext } from './testContext';
import { getTestTime } from './timers';
import { pressButton, pressRadio, typeText } from './userActions';

export const UPLOAD_ROUTE = 'POST /vehicles/*/media';

export function buildScheduledAuction(
  overrides: Partial<AuctionDetail> = {},
): AuctionDetail {
  return buildAuction({
    status: 'scheduled',
    startAt: getTestTime(3_600),
    endAt: getTestTime(7_200),
    ...overrides,
  });
}

/** Accepts every request of the listing form. */
export function createListingApi(): FakeApi {
  const fakeApi = new FakeApi();
  let media: MediaItem[] = [];
  const vehicle = buildVehicle({ media });
  fakeApi.setResponse('POST /vehicles', vehicle);
  fakeApi.setResponse('GET /vehicles/*', () => buildVehicle({ media }));
  fakeApi.setResponse('PUT /vehicles/*', vehicle);
  fakeApi.setResponse(UPLOAD_ROUTE, () => {
    media = [...media, buildMedia({ id: `media-${media.length + 1}` })];
    return media.at(-1);
  });
  fakeApi.setResponse('POST /auctions', buildScheduledAuction());
  fakeApi.setResponse('PUT /auctions/*', buildScheduledAuction());
  return fakeApi;
}

export async function openNewListing(
  device?: FakeDevice,
): Promise<TestContext> {
  const context = await renderApp({
    partner: buildOperator(),
    fakeApi: createListingApi(),
    device,
  });
  await navigateTo('ListingForm', { mode: 'new' });
  return context;
}

export async function openExistingListing(
  mode: 'edit' | 'relist',
  auction: AuctionDetail,
): Promise<TestContext> {
  const fakeApi = createListingApi();
  fakeApi.setResponse('GET /auctions/*', auction);
  fakeApi.setResponse('GET /vehicles/*', auction.vehicle);
  const context = await renderApp({ partner: buildOperator(), fakeApi });
  await navigateTo('ListingForm', { mode, auctionId: auction.id });
  return context;
}

export async function openMediaStep(): Promise<TestContext> {
  const context = await openNewListing();
  await pressRadio('Honda');
  await typeText('Model', 'Shine');
  await typeText('Year', '2021');
  await typeText('Kilometres', '18400');
  await typeText('City', 'Pune');
  await typeText('State', 'Maharashtra');
  await pressButton('Next: photos');
  return context;
}

/** Goes from the media step to the last one, and enters valid prices. */
export async function continueToTermsStep(): Promise<void> {
  await pressButton('Next: condition');
  await pressButton('Next: prices');
  await typeText('Base price', '50000');
  await typeText('Market value', '70000');
}

export async function openTermsStep(): Promise<TestContext> {
  const context = await openMediaStep();
  await continueToTermsStep();
  return context;
}

export async function addFromLibrary(
  device: FakeDevice,
  ...items: LocalMedia[]
): Promise<void> {
  device.mediaPicker.pickMedia.mockResolvedValueOnce({
    status: 'picked',
    items,
  });
  await pressButton(
    items[0]?.kind === 'video'
      ? 'Add a video from the library'
      : 'Add photos from the library',
  );
}

/** Reports progress, from 0 to 1, for the latest upload. */
export function reportProgress(fakeApi: FakeApi, progress: number): void {
  const request = fakeApi.getRequests(UPLOAD_ROUTE).at(-1);
  act(() => request?.onUploadProgress?.({ progress } as AxiosProgressEvent));
}
