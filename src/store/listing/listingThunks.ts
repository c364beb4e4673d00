import { nanoid } from '@reduxjs/toolkit';

import { api } from '../../services/api';
import { getResponseError } from '../../services/apiError';
import type {
  AuctionCreateRequest,
  AuctionDetail,
  VehicleDetail,
} from '../../services/generatedApi';
import { toInspection } from '../../services/listing/inspectionForm';
import {
  NEW_DRAFT_ID,
  type ListingDraft,
} from '../../services/listing/listingDraft';
import { toTermsRequest, type Terms } from '../../services/listing/termsForm';
import { createVehicleSchema } from '../../services/listing/vehicleForm';
import { getServerTimeMs } from '../network/serverClockSlice';
import type { AppThunk } from '../types';
import { selectNewDraft } from './listingDraftsSlice';

/** Resolves to the id of the draft's vehicle, which it creates if there is none. */
export function ensureVehicle(draftId: string): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    if (draftId !== NEW_DRAFT_ID) {
      return draftId;
    }
    const { vehicleId, values } = selectNewDraft(getState());
    if (vehicleId !== null) {
      return vehicleId;
    }
    // No idempotency key is needed: the server deletes a duplicate, as it is never listed.
    const schema = createVehicleSchema(getServerTimeMs(getState()));
    const vehicle = await dispatch(
      api.endpoints.createVehicle.initiate({
        vehicleCreateRequest: schema.parse(values.vehicle),
      }),
    ).unwrap();
    return vehicle.id;
  };
}

/** A not_found response also detaches the vehicle from the new draft. */
export function fetchVehicle(
  vehicleId: string,
): AppThunk<Promise<VehicleDetail>> {
  return dispatch =>
    dispatch(
      api.endpoints.getVehicle.initiate(
        { vehicleId },
        { subscribe: false, forceRefetch: true },
      ),
    ).unwrap();
}

function saveVehicleAndAuction(
  draft: ListingDraft,
  terms: Terms,
): AppThunk<Promise<AuctionDetail>> {
  return async (dispatch, getState) => {
    const vehicleId = await dispatch(saveVehicle(draft));
    const termsRequest = toTermsRequest(terms, getServerTimeMs(getState()));

    if (draft.mode === 'edit' && draft.source) {
      const { auctionId, auctionVersion } = draft.source;
      return dispatch(
        api.endpoints.updateAuction.initiate({
          auctionId,
          auctionUpdateRequest: { ...termsRequest, version: auctionVersion },
        }),
      ).unwrap();
    }
    const request = { ...termsRequest, vehicleId, idempotencyKey: nanoid() };
    return dispatch(createAuction(request));
  };
}

/**
 * Rejects with the first API error. A conflict can mean that an earlier attempt succeeded
 * and its response was lost, in which case repeating that request returns its auction.
 */
export function saveListing(
  draft: ListingDraft,
  terms: Terms,
): AppThunk<Promise<AuctionDetail>> {
  return async dispatch => {
    try {
      return await dispatch(saveVehicleAndAuction(draft, terms));
    } catch (error) {
      if (getResponseError(error)?.code === 'conflict') {
        for (const request of draft.sentRequests) {
          const auction = await dispatch(createAuction(request)).catch(
            () => null,
          );
          if (auction) {
            return auction;
          }
        }
      }
      throw error;
    }
  };
}

function saveVehicle({
  id,
  values,
  source,
}: ListingDraft): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const vehicleId = await dispatch(ensureVehicle(id));
    const { media } = await dispatch(fetchVehicle(vehicleId));
    const schema = createVehicleSchema(getServerTimeMs(getState()));
    await dispatch(
      api.endpoints.updateVehicle.initiate({
        vehicleId,
        vehicleUpdateRequest: {
          ...schema.parse(values.vehicle),
          inspection: toInspection(values.inspection, media),
          version: source?.vehicleVersion,
        },
      }),
    ).unwrap();
    return vehicleId;
  };
}

function createAuction(
  auctionCreateRequest: AuctionCreateRequest,
): AppThunk<Promise<AuctionDetail>> {
  return dispatch =>
    dispatch(
      api.endpoints.createAuction.initiate({ auctionCreateRequest }),
    ).unwrap();
}
