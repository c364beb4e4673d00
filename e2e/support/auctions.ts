import type {
  AuctionCreateRequest,
  AuctionDetail,
  BidResult,
  VehicleCreateRequest,
  VehicleDetail,
} from '../../src/services/generatedApi';
import type { Account } from './accounts';
import { SECONDS_PER_HOUR } from './durations';
import { PHOTO_PATH, uploadMedia } from './media';

export interface AuctionOptions {
  vehicle?: Partial<VehicleCreateRequest>;
  basePrice?: number;
  marketValue?: number;
  /** 0 creates a live auction; a positive value creates a scheduled one. */
  startsInSeconds?: number;
  durationSeconds?: number;
}

async function createVehicle(
  operator: Account,
  fields?: Partial<VehicleCreateRequest>,
): Promise<VehicleDetail> {
  const vehicle = await operator.api.post<VehicleDetail>('/vehicles', {
    make: 'Royal Enfield',
    model: 'Classic 350',
    year: 2021,
    kilometres: 18_400,
    fuelType: 'petrol',
    city: 'Pune',
    state: 'Maharashtra',
    owners: 1,
    ...fields,
  } satisfies VehicleCreateRequest);
  await uploadMedia(operator, vehicle.id, PHOTO_PATH);
  return vehicle;
}

export async function createAuction(
  operator: Account,
  {
    vehicle,
    basePrice = 50_000,
    marketValue = basePrice + 20_000,
    startsInSeconds = 0,
    durationSeconds = SECONDS_PER_HOUR,
  }: AuctionOptions = {},
): Promise<AuctionDetail> {
  const { id: vehicleId } = await createVehicle(operator, vehicle);
  const { serverTime } = await operator.api.get<{ serverTime: string }>(
    '/health',
  );
  const startMs = Date.parse(serverTime) + startsInSeconds * 1000;
  return operator.api.post('/auctions', {
    vehicleId,
    basePrice,
    marketValue,
    startAt: new Date(startMs).toISOString(),
    endAt: new Date(startMs + durationSeconds * 1000).toISOString(),
  } satisfies AuctionCreateRequest);
}

export function placeBid(
  partner: Account,
  auction: { id: string },
  amount: number,
): Promise<BidResult> {
  return partner.api.post(`/auctions/${auction.id}/bids`, { amount });
}

export async function setProxyBid(
  partner: Account,
  auction: { id: string },
  maximumAmount: number,
): Promise<void> {
  await partner.api.put(`/auctions/${auction.id}/proxy-bid`, { maximumAmount });
}
