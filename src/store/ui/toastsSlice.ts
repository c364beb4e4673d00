import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import { getErrorMessage } from '../../services/apiError';
import type { NotificationItem } from '../../services/generatedApi';
import type { Tone } from '../../theme/tokens';
import { sessionEnded } from '../session/authSlice';

const MAXIMUM_TOAST_COUNT = 3;

type ToastContent =
  | { tone: Tone; title: string; message?: string }
  | { notification: NotificationItem };

export type ToastItem = ToastContent & { id: string };

const initialState: ToastItem[] = [];

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState,
  reducers: {
    /** A toast replaces a visible one that has the same id. */
    toastShown: {
      prepare: (content: ToastContent & { id?: string }) => ({
        payload: { id: nanoid(), ...content },
      }),
      reducer(toasts, { payload }: PayloadAction<ToastItem>) {
        const otherToasts = toasts.filter(toast => toast.id !== payload.id);
        return [payload, ...otherToasts].slice(0, MAXIMUM_TOAST_COUNT);
      },
    },
    toastDismissed: (toasts, action: PayloadAction<string>) =>
      toasts.filter(toast => toast.id !== action.payload),
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: { selectToasts: toasts => toasts },
});

export const { toastShown, toastDismissed } = toastsSlice.actions;
export const { selectToasts } = toastsSlice.selectors;

/** A repeated failure replaces its earlier toast. */
export function errorToastShown(
  title: string,
  error: unknown,
): PayloadAction<ToastItem> {
  return toastShown({
    id: title,
    tone: 'negative',
    title,
    message: getErrorMessage(error),
  });
}
