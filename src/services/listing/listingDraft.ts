import { getResponseError } from '../apiError';
import type { AuctionCreateRequest, AuctionDetail } from '../generatedApi';
import { toInspectionValues, type InspectionValues } from './inspectionForm';
import {
  DEFAULT_SCHEDULE,
  DEFAULT_TERMS_VALUES,
  toTermsValues,
  type TermsValues,
} from './termsForm';
import {
  DEFAULT_VEHICLE_VALUES,
  toVehicleValues,
  type VehicleValues,
} from './vehicleForm';

export const NEW_DRAFT_ID = 'new';
export const LISTING_STEPS = [
  'vehicle',
  'media',
  'inspection',
  'terms',
] as const;

export type ListingStep = (typeof LISTING_STEPS)[number];

export interface ListingValues {
  vehicle: VehicleValues;
  inspection: InspectionValues;
  terms: TermsValues;
}

export interface ListingDraft {
  /** NEW_DRAFT_ID, or the id of the vehicle that is being edited or relisted. */
  id: string;
  mode: 'new' | 'edit' | 'relist';
  step: ListingStep;
  values: ListingValues;
  isModified: boolean;
  /** Null until the first upload or save creates the vehicle. */
  vehicleId: string | null;
  /** The server deleted the previous vehicle of this draft, with its media. */
  isVehicleExpired: boolean;
  /** What an edit or relist was opened from. The versions reveal a concurrent change. */
  source: {
    auctionId: string;
    auctionVersion: number;
    vehicleVersion: number;
  } | null;
  /** Earlier attempts to save, of which the server may have stored one. */
  sentRequests: AuctionCreateRequest[];
}

/** Keeps the previousValues that a day's listings share: location, increment and schedule. */
export function createNewDraft(previousValues?: ListingValues): ListingDraft {
  const { city, state } = previousValues?.vehicle ?? DEFAULT_VEHICLE_VALUES;
  const terms = previousValues?.terms ?? DEFAULT_TERMS_VALUES;
  return {
    id: NEW_DRAFT_ID,
    mode: 'new',
    step: 'vehicle',
    values: {
      vehicle: { ...DEFAULT_VEHICLE_VALUES, city, state },
      inspection: toInspectionValues({}),
      terms: { ...terms, basePrice: '', marketValue: '' },
    },
    isModified: false,
    vehicleId: null,
    isVehicleExpired: false,
    source: null,
    sentRequests: [],
  };
}

/** A relist opens on the last step, since only its schedule has to be set again. */
export function createDraftFromAuction(
  mode: 'edit' | 'relist',
  auction: AuctionDetail,
): ListingDraft {
  const { vehicle } = auction;
  const terms = toTermsValues(auction);
  return {
    id: vehicle.id,
    mode,
    step: mode === 'edit' ? 'vehicle' : 'terms',
    values: {
      vehicle: toVehicleValues(vehicle),
      inspection: toInspectionValues(vehicle.inspection),
      terms: mode === 'edit' ? terms : { ...terms, ...DEFAULT_SCHEDULE },
    },
    isModified: false,
    vehicleId: vehicle.id,
    isVehicleExpired: false,
    source: {
      auctionId: auction.id,
      auctionVersion: auction.version,
      vehicleVersion: vehicle.version,
    },
    sentRequests: [],
  };
}

export function getPreviousStep(step: ListingStep): ListingStep | undefined {
  return LISTING_STEPS[LISTING_STEPS.indexOf(step) - 1];
}

/** Returns the step on which the cause of a failed save can be corrected. */
export function findErrorStep(error: unknown): ListingStep {
  const responseError = getResponseError(error);
  if (responseError?.code === 'not_found') {
    return 'media';
  }
  const [fieldName = ''] = Object.keys(responseError?.details.fields ?? {});
  if (fieldName in DEFAULT_VEHICLE_VALUES) {
    return 'vehicle';
  }
  return fieldName.startsWith('inspection') ? 'inspection' : 'terms';
}
