import { i18n } from '../../locales/i18n';
import { api } from '../../services/api';
import {
  getErrorMessage,
  getResponseError,
  isOutcomeUnknown,
} from '../../services/apiError';
import type { MediaItem } from '../../services/generatedApi';
import { uploadApi } from '../../services/uploadApi';
import type { AppThunk } from '../types';
import { toastShown } from '../ui/toastsSlice';
import { selectDraft } from './listingDraftsSlice';
import { ensureVehicle, fetchVehicle } from './listingThunks';
import {
  selectUpload,
  uploadChanged,
  uploadRemoved,
  uploadRetried,
  type Upload,
} from './uploadsSlice';

/** Makes one attempt and records its result in the queue. Never rejects. */
export function runUpload(
  upload: Upload,
  abortController: AbortController,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const { id } = upload;
    dispatch(uploadChanged({ id, status: 'uploading' }));
    try {
      const vehicleId = await dispatch(ensureVehicle(upload.draftId));
      const mediaItem = await dispatch(
        uploadApi.endpoints.uploadFile.initiate(
          {
            vehicleId,
            filePart: upload.media.filePart,
            idempotencyKey: id,
            abortController,
            onProgress: progress => dispatch(uploadChanged({ id, progress })),
          },
          { track: false },
        ),
      ).unwrap();
      await dispatch(completeUpload(id, mediaItem));
    } catch (error) {
      await dispatch(handleUploadError(upload, error));
    }
  };
}

function completeUpload(
  uploadId: string,
  mediaItem: MediaItem,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { vehicleId, id: mediaId } = mediaItem;
    // A running query may lack mediaItem, and would overwrite the cache update.
    await dispatch(api.util.getRunningQueryThunk('getVehicle', { vehicleId }));

    const wasRemoved = selectUpload(getState(), uploadId) === undefined;
    if (wasRemoved) {
      dispatch(api.endpoints.deleteMedia.initiate({ vehicleId, mediaId }));
      return;
    }
    dispatch(
      api.util.updateQueryData('getVehicle', { vehicleId }, vehicle => {
        if (!vehicle.media.some(item => item.id === mediaId)) {
          vehicle.media.push(mediaItem);
        }
      }),
    );
    dispatch(uploadRemoved(uploadId));
  };
}

function handleUploadError(
  { id, draftId, media }: Upload,
  error: unknown,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectUpload(getState(), id) === undefined) {
      return;
    }
    const draft = selectDraft(getState(), draftId);

    if (draft?.vehicleId && getResponseError(error)?.code === 'not_found') {
      await dispatch(fetchVehicle(draft.vehicleId)).catch(() => null);
      if (selectDraft(getState(), draftId)?.vehicleId === null) {
        dispatch(uploadRetried(id));
        return;
      }
    }

    const message = getErrorMessage(error);
    dispatch(
      uploadChanged({
        id,
        status: 'failed',
        errorMessage: isOutcomeUnknown(error) ? null : message,
        isFileInvalid: isInvalidFileError(error),
      }),
    );
    // The draft of an edit or relist ends with its screen, so no tile shows this failure.
    if (draft === undefined) {
      const title = i18n.t(`listing:media.${media.kind}.notUploaded`);
      dispatch(toastShown({ tone: 'negative', title, message }));
    }
  };
}

function isInvalidFileError(error: unknown): boolean {
  const responseError = getResponseError(error);
  return (
    responseError?.code === 'payload_too_large' ||
    responseError?.details.fields?.file !== undefined
  );
}
