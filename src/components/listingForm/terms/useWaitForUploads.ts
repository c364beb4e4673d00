import { useEffect, useRef } from 'react';

import { useAppStore } from '../../../hooks/useStore';
import {
  countUploads,
  selectDraftUploads,
  type Upload,
} from '../../../store/listing/uploadsSlice';

/**
 * The returned function resolves to the draft's failed uploads once none is pending.
 * Unmounting abandons the wait, so that nothing is saved after the operator has left.
 */
export function useWaitForUploads(draftId: string): () => Promise<Upload[]> {
  const store = useAppStore();
  const unsubscribe = useRef<() => void>(null);

  useEffect(() => () => unsubscribe.current?.(), []);

  return () =>
    new Promise(resolve => {
      function resolveIfSettled(): void {
        const uploads = selectDraftUploads(store.getState(), draftId);
        if (countUploads(uploads).pendingCount === 0) {
          unsubscribe.current?.();
          resolve(uploads);
        }
      }

      unsubscribe.current = store.subscribe(resolveIfSettled);
      resolveIfSettled();
    });
}
