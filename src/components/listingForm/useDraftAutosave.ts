import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useAppDispatch } from '../../hooks/useStore';
import type {
  ListingDraft,
  ListingValues,
} from '../../services/listing/listingDraft';
import { draftEdited } from '../../store/listing/listingDraftsSlice';

/** Copies each change of form's values to that section of the draft. */
export function useDraftAutosave<Section extends keyof ListingValues>(
  { subscribe }: Pick<UseFormReturn<ListingValues[Section]>, 'subscribe'>,
  draft: ListingDraft,
  section: Section,
): void {
  const dispatch = useAppDispatch();
  const storedJson = JSON.stringify(draft.values[section]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const json = JSON.stringify(values);
          if (json !== storedJson) {
            // The store freezes what it receives, and the form mutates its values.
            const copy: ListingValues[Section] = JSON.parse(json);
            dispatch(
              draftEdited({ draftId: draft.id, values: { [section]: copy } }),
            );
          }
        },
      }),
    [dispatch, draft.id, section, storedJson, subscribe],
  );
}
