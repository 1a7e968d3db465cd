import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { Tone } from '@/constants/colors';

export interface ToastContent {
  tone: Tone;
  title: string;
  message?: string;
  /** With `siteId`, the link switches to that site before it opens `href`. */
  link?: { label: string; href: string; siteId?: string };
}

interface ToastState {
  toast: (ToastContent & { id: string }) | null;
}

const initialState: ToastState = { toast: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast: {
      prepare: (content: ToastContent) => ({ payload: { ...content, id: nanoid() } }),
      reducer: (_state, { payload }: PayloadAction<ToastState['toast']>) => ({ toast: payload }),
    },
    dismissToast: () => initialState,
  },
  selectors: {
    selectToast: (state) => state.toast,
  },
});

export const { showToast, dismissToast } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
