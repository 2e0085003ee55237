import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTouchBlocking } from '@/store/touchBlocking';

/** Absorbs touches while `blockDoubleTap` is in effect. */
export function TouchBlocker(): ReactNode {
  const isBlocking = useTouchBlocking((state) => state.isBlocking);
  // Without `collapsable`, the renderer would drop a view that draws nothing.
  return isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
