import type {
  AuctionDetail,
  VehicleUpdateRequest,
} from '../../src/services/generatedApi';
import type { Account } from './accounts';
import { createAuction } from './auctions';
import { getArtworkPath, uploadMedia, VIDEO_PATH } from './media';

/** Creates an upcoming auction with two photos, a video and a dent linked to photo 2. */
export async function createInspectedAuction(
  operator: Account,
): Promise<AuctionDetail> {
  const auction = await createAuction(operator, { startsInSeconds: 600 });
  const { id, make, model, year, kilometres, fuelType, city, state, owners } =
    auction.vehicle;

  const dentPhoto = await uploadMedia(
    operator,
    id,
    getArtworkPath('classic-red-engine.webp'),
  );
  await uploadMedia(operator, id, VIDEO_PATH);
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
