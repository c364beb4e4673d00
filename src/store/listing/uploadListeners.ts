import { selectIsOffline } from '../network/connectivitySlice';
import { selectAuthStatus } from '../session/authSlice';
import type { RootState, StartListening } from '../types';
import { selectNextUpload, selectUpload, type Upload } from './uploadsSlice';
import { runUpload } from './uploadThunks';

/** Runs the upload queue in the store, so that it outlives the listing form. */
export function addUploadListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => findStartableUpload(state) !== undefined,
    effect: async (_action, { dispatch, getState }) => {
      const upload = findStartableUpload(getState());
      if (upload === undefined) {
        return;
      }
      const abortController = new AbortController();
      const stopListening = startListening({
        predicate: (_nextAction, state, previousState) =>
          isRemovedDuringTransfer(upload.id, state, previousState),
        effect: () => abortController.abort(),
      });
      await dispatch(runUpload(upload, abortController));
      stopListening();
    },
  });
}

function findStartableUpload(state: RootState): Upload | undefined {
  const canSend =
    selectAuthStatus(state) === 'signedIn' && !selectIsOffline(state);
  return canSend ? selectNextUpload(state) : undefined;
}

/** The server stores a fully sent file despite an abort, so runUpload deletes that one. */
function isRemovedDuringTransfer(
  uploadId: string,
  state: RootState,
  previousState: RootState,
): boolean {
  const previousUpload = selectUpload(previousState, uploadId);
  return (
    previousUpload !== undefined &&
    previousUpload.progress < 1 &&
    selectUpload(state, uploadId) === undefined
  );
}
