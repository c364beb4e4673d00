import { skipToken } from '@reduxjs/toolkit/query';

import { MAXIMUM_MEDIA_COUNTS } from '../../config/mediaLimits';
import { useAppSelector } from '../../hooks/useStore';
import { api } from '../../services/api';
import type { MediaItem, MediaKind } from '../../services/generatedApi';
import type { ListingDraft } from '../../services/listing/listingDraft';
import {
  countUploads,
  selectDraftUploads,
  type Upload,
  type UploadCounts,
} from '../../store/listing/uploadsSlice';

interface MediaGroup {
  /** On the server. The first photo is the cover. */
  items: MediaItem[];
  uploads: Upload[];
  /** Counts both items and uploads. */
  totalCount: number;
  remainingCount: number;
}

export interface DraftMedia
  extends Record<MediaKind, MediaGroup>, UploadCounts {
  /** False until the stored photos are known. */
  hasNoPhotos: boolean;
  isLoading: boolean;
  loadError: unknown;
  refetch: () => void;
}

export function useDraftMedia({ id, vehicleId }: ListingDraft): DraftMedia {
  const query = api.useGetVehicleQuery(vehicleId ? { vehicleId } : skipToken);
  const draftUploads = useAppSelector(state => selectDraftUploads(state, id));
  const isAwaitingVehicle =
    vehicleId !== null && query.currentData === undefined;

  function getGroup(kind: MediaKind): MediaGroup {
    const items =
      query.currentData?.media.filter(item => item.kind === kind) ?? [];
    const uploads = draftUploads.filter(upload => upload.media.kind === kind);
    const totalCount = items.length + uploads.length;
    const remainingCount = Math.max(MAXIMUM_MEDIA_COUNTS[kind] - totalCount, 0);
    return { items, uploads, totalCount, remainingCount };
  }

  const photo = getGroup('photo');

  return {
    photo,
    video: getGroup('video'),
    ...countUploads(draftUploads),
    hasNoPhotos: !isAwaitingVehicle && photo.totalCount === 0,
    isLoading: isAwaitingVehicle && !query.isError && draftUploads.length === 0,
    loadError: isAwaitingVehicle ? query.error : undefined,
    refetch() {
      if (vehicleId !== null) {
        query.refetch();
      }
    },
  };
}
