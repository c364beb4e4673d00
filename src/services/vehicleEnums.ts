import type { FuelType, MediaKind, VehiclePart } from './generatedApi';

export const FUEL_TYPES: FuelType[] = ['petrol', 'electric', 'cng', 'other'];

export const VEHICLE_PARTS: VehiclePart[] = [
  'engine',
  'body',
  'tyres',
  'brakes',
  'suspension',
  'electricals',
];

export const MEDIA_KINDS: MediaKind[] = ['photo', 'video'];
