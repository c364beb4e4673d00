import { createReadStream } from 'node:fs';
import path from 'node:path';

import type {
  AuctionDetail,
  MediaItem,
  VehicleUpdateRequest,
} from '../../src/services/generatedApi';
import type { Account } from './accounts';
import { createAuction, PHOTO_PATH } from './auctions';

/** Creates an upcoming auction with two photos, a video and a dent linked to photo 2. */
export async function createInspectedAuction(
  operator: Account,
): Promise<AuctionDetail> {
  const auction = await createAuction(operator, { startsInSeconds: 600 });
  const { id, make, model, year, kilometres, fuelType, city, state, owners } =
    auction.vehicle;

  function uploadArtwork(fileName: string): Promise<MediaItem> {
    const file = createReadStream(
      path.join(path.dirname(PHOTO_PATH), fileName),
    );
    return operator.api.sendRequest('POST', `/vehicles/${id}/media`, {
      multipart: { file },
    });
  }

  const dentPhoto = await uploadArtwork('classic-red-engine.webp');
  await uploadArtwork('classic-black.mp4');
  await operator.api.put(`/vehicles/${id}`, {
    make,
    model,
    year,
    kilometres,
    fuelType,
    city,
    state,
    owners,
    inspection: {
      engineStarts: true,
      parts: [
        {
          part: 'body',
          grade: 'poor',
          note: 'Dent on tank',
          mediaId: dentPhoto.id,
        },
      ],
      rcStatus: 'original',
      challanAmount: 1_500,
    },
  } satisfies VehicleUpdateRequest);
  return auction;
}
