import {
  REQUEST_TIMEOUT_MS,
  UPLOAD_PROCESSING_TIMEOUT_MS,
} from '../config/network';
import type { FilePart } from '../device/types';
import { api } from './api';
import type { MediaItem } from './generatedApi';

interface UploadArg {
  vehicleId: string;
  filePart: FilePart;
  idempotencyKey: string;
  /** Aborted on a timeout. The caller may abort it to cancel the upload. */
  abortController: AbortController;
  /** Receives the fraction of the body that has been sent, from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** The generated uploadMedia endpoint would send its multipart body as JSON. */
export const uploadApi = api.injectEndpoints({
  endpoints: build => ({
    uploadFile: build.mutation<MediaItem, UploadArg>({
      async queryFn(arg, _queryApi, _extraOptions, sendRequest) {
        const { abortController, onProgress } = arg;
        const body = new FormData();
        body.append('idempotencyKey', arg.idempotencyKey);
        // React Native also accepts { uri, name, type }, which the DOM's FormData type omits.
        body.append('file', arg.filePart as Blob);

        let hasTimedOut = false;
        let timer = setTimeout(abortOnTimeout, REQUEST_TIMEOUT_MS);

        function abortOnTimeout(): void {
          hasTimedOut = true;
          abortController.abort();
        }

        const { data, error } = await sendRequest({
          url: `/vehicles/${encodeURIComponent(arg.vehicleId)}/media`,
          method: 'POST',
          body,
          // A limit on the total time would fail a slow upload that is still advancing.
          timeout: 0,
          signal: abortController.signal,
          onUploadProgress({ progress = 0 }) {
            clearTimeout(timer);
            timer = setTimeout(
              abortOnTimeout,
              progress < 1 ? REQUEST_TIMEOUT_MS : UPLOAD_PROCESSING_TIMEOUT_MS,
            );
            onProgress(progress);
          },
        });
        clearTimeout(timer);

        if (error) {
          return { error: hasTimedOut ? { kind: 'timeout' } : error };
        }
        return { data: data as MediaItem };
      },
    }),
  }),
});
