import { describeFailure } from './failureMessage';
import type { SliceContext } from './types';

const TOAST_DURATIONS_MS = { success: 1500, error: 6000 };

export interface ToastMessage {
  text: string;
  tone: 'success' | 'error';
  /** The card that is highlighted for as long as this toast shows. */
  copiedPromptId?: string;
}

export interface ToastSlice {
  toast: ToastMessage | null;
  showToast(toast: ToastMessage): void;
  showFailure(summary: string, error: unknown): void;
  announce(message: string): void;
}

export function createToastSlice({ set, get, services }: SliceContext): ToastSlice {
  let hideTimer: ReturnType<typeof setTimeout> | undefined;

  return {
    toast: null,

    showToast(toast) {
      clearTimeout(hideTimer);
      hideTimer = setTimeout(() => set({ toast: null }), TOAST_DURATIONS_MS[toast.tone]);
      set({ toast });
      get().announce(toast.text);
    },

    showFailure(summary, error) {
      get().showToast({ text: describeFailure(summary, error), tone: 'error' });
    },

    announce: message => services.screenReader.announce(message),
  };
}
