import type { format } from '../../locales/en/format';
import { i18n } from '../../locales/i18n';
import { formatKilometres } from './formatNumber';

/** "Royal Enfield Classic 350" */
export function formatVehicleName(vehicle: {
  make: string;
  model: string;
}): string {
  return `${vehicle.make} ${vehicle.model}`;
}

/** "2021 · 18,420 km · Pune" */
export function formatVehicleSummary(vehicle: {
  year: number;
  kilometres: number;
  city: string;
}): string {
  return [
    vehicle.year,
    formatKilometres(vehicle.kilometres),
    vehicle.city,
  ].join(' · ');
}

export function formatFuelType(
  fuelType: keyof typeof format.fuelTypes,
): string {
  return i18n.t(`format:fuelTypes.${fuelType}`);
}
