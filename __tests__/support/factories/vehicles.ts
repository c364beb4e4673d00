import type {
  MediaItem,
  VehicleDetail,
} from '../../../src/services/generatedApi';

export function buildMedia(overrides: Partial<MediaItem> = {}): MediaItem {
  return {
    id: 'media-1',
    vehicleId: 'vehicle-1',
    kind: 'photo',
    order: 0,
    durationSec: null,
    url: '/media/photo.jpg',
    thumbUrl: '/media/photo-thumb.jpg',
    ...overrides,
  };
}

export function buildVehicle(
  overrides: Partial<VehicleDetail> = {},
): VehicleDetail {
  const media = overrides.media ?? [buildMedia()];
  return {
    id: 'vehicle-1',
    make: 'Royal Enfield',
    model: 'Classic 350',
    variant: 'Dual-channel ABS',
    year: 2021,
    kilometres: 18_420,
    fuelType: 'petrol',
    city: 'Pune',
    state: 'Maharashtra',
    owners: 1,
    registrationYear: 2021,
    inspection: { parts: [] },
    createdBy: 'operator-1',
    version: 1,
    media,
    mediaCount: media.length,
    thumbUrl: media[0]?.thumbUrl ?? null,
    ...overrides,
  };
}
