import { create } from 'zustand';

// Longer than the 300 ms double-tap interval of iOS and Android.
const BLOCK_DURATION_MS = 400;

export const useTouchBlocking = create(() => ({ isBlocking: false }));

/** Keeps the second tap of a double tap from reaching a control that has just appeared under it. */
export function blockDoubleTap(): void {
  useTouchBlocking.setState({ isBlocking: true });
  setTimeout(() => useTouchBlocking.setState({ isBlocking: false }), BLOCK_DURATION_MS);
}
