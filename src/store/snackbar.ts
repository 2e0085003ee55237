import { create } from 'zustand';

const SNACKBAR_DURATION_MS = 5000;

export interface SnackbarMessage {
  text: string;
  undoChange?: () => Promise<unknown>;
}

export type SnackbarPosition = 'top' | 'bottom';

interface SnackbarState {
  message: SnackbarMessage | null;
  position: SnackbarPosition;
}

export const useSnackbar = create<SnackbarState>(() => ({ message: null, position: 'bottom' }));

// The timer lives here, so that a message keeps its deadline when another screen takes it over.
let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export function dismissSnackbar(): void {
  clearTimeout(dismissTimer);
  useSnackbar.setState(useSnackbar.getInitialState());
}

/** Replaces the current message. With `undoChange`, the message offers Undo. */
export function showSnackbar(text: string, undoChange?: SnackbarMessage['undoChange']): void {
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(dismissSnackbar, SNACKBAR_DURATION_MS);
  useSnackbar.setState({ message: { text, undoChange } });
}

/** Sets where the tabs show messages, until the next dismissal. */
export function moveSnackbar(position: SnackbarPosition): void {
  useSnackbar.setState({ position });
}
