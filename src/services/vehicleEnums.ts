import type { FuelType } from './generatedApi';

export const FUEL_TYPES: FuelType[] = ['petrol', 'electric', 'cng', 'other'];
