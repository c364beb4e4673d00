import {
  createSelector,
  createSlice,
  nanoid,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';

import type { LocalMedia } from '../../device/types';
import { NEW_DRAFT_ID } from '../../services/listing/listingDraft';
import { sessionEnded } from '../session/authSlice';
import { newDraftReset } from './listingDraftsSlice';

/** A file that the server does not have yet. A finished upload leaves the queue. */
export interface Upload {
  /** Also the idempotency key of every attempt. */
  id: string;
  draftId: string;
  media: LocalMedia;
  status: 'queued' | 'uploading' | 'failed';
  /** From 0 to 1. At 1 the server is processing the file. */
  progress: number;
  /** The server's reason for rejecting the file. Null after a network failure. */
  errorMessage: string | null;
  /** True if the server rejected the file's size or content, which no retry can change. */
  isFileInvalid: boolean;
}

type UploadChange = Pick<Upload, 'id'> &
  Partial<Omit<Upload, 'draftId' | 'media'>>;

const QUEUED_STATE = {
  status: 'queued',
  progress: 0,
  errorMessage: null,
  isFileInvalid: false,
} as const;

const initialState: Upload[] = [];

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadQueued: {
      prepare: (content: Pick<Upload, 'draftId' | 'media'>) => ({
        payload: { id: nanoid(), ...content, ...QUEUED_STATE },
      }),
      reducer: (uploads, { payload }: PayloadAction<Upload>) => [
        ...uploads,
        payload,
      ],
    },
    uploadChanged: (uploads, { payload }: PayloadAction<UploadChange>) =>
      applyChange(uploads, payload),
    uploadRetried: (uploads, { payload: id }: PayloadAction<string>) =>
      applyChange(uploads, { id, ...QUEUED_STATE }),
    uploadRemoved: (uploads, { payload: id }: PayloadAction<string>) =>
      uploads.filter(upload => upload.id !== id),
  },
  extraReducers: builder => {
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(newDraftReset, uploads =>
        uploads.filter(upload => upload.draftId !== NEW_DRAFT_ID),
      );
  },
  selectors: {
    selectUpload: (uploads, id: string) =>
      uploads.find(upload => upload.id === id),
    selectDraftUploads: createSelector(
      [(uploads: Upload[]) => uploads, (_uploads, draftId: string) => draftId],
      (uploads, draftId) =>
        uploads.filter(upload => upload.draftId === draftId),
    ),
    /** One file at a time keeps photos in order. Videos go last, as they take longest. */
    selectNextUpload(uploads) {
      if (uploads.some(upload => upload.status === 'uploading')) {
        return undefined;
      }
      const queue = uploads.filter(upload => upload.status === 'queued');
      return queue.find(upload => upload.media.kind === 'photo') ?? queue[0];
    },
  },
});

function applyChange(uploads: Upload[], change: UploadChange): Upload[] {
  return uploads.map(upload =>
    upload.id === change.id ? { ...upload, ...change } : upload,
  );
}

export interface UploadCounts {
  pendingCount: number;
  failedCount: number;
}

export function countUploads(uploads: Upload[]): UploadCounts {
  const failedCount = uploads.filter(
    ({ status }) => status === 'failed',
  ).length;
  return { pendingCount: uploads.length - failedCount, failedCount };
}

/** Stores the uploads whose file is on disk, and queues them again at the next launch. */
export const uploadsTransform = createTransform<Upload[], Upload[]>(
  uploads => uploads.filter(upload => 'uri' in upload.media.filePart),
  uploads => uploads.map(upload => ({ ...upload, ...QUEUED_STATE })),
  { whitelist: [uploadsSlice.name] },
);

export const { uploadQueued, uploadChanged, uploadRetried, uploadRemoved } =
  uploadsSlice.actions;
export const { selectUpload, selectDraftUploads, selectNextUpload } =
  uploadsSlice.selectors;
