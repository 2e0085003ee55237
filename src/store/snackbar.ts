import { create } from 'zustand';

const SNACKBAR_DURATION_MS = 5000;

interface SnackbarMessage {
  text: string;
  undoChange?: () => Promise<unknown>;
}

export const useSnackbar = create<{ message: SnackbarMessage | null }>(() => ({ message: null }));

// The timer lives here, so that a message keeps its deadline when another screen takes it over.
let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export function dismissSnackbar(): void {
  clearTimeout(dismissTimer);
  useSnackbar.setState({ message: null });
}

/** Replaces the current message. With `undoChange`, the message offers Undo. */
export function showSnackbar(text: string, undoChange?: SnackbarMessage['undoChange']): void {
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(dismissSnackbar, SNACKBAR_DURATION_MS);
  useSnackbar.setState({ message: { text, undoChange } });
}
