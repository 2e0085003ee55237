import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { reportWriteFailure } from '@/lib/hooks/useSubmission';
import {
  dismissSnackbar,
  showSnackbar,
  useSnackbar,
  type SnackbarMessage,
  type SnackbarPosition,
} from '@/store/snackbar';
import { MIN_TOUCH_SIZE, RADIUS, TEXT_VARIANTS } from '@/theme/tokens';

export function undoMessage({ text, undoChange }: SnackbarMessage): void {
  dismissSnackbar();
  undoChange?.().then(() => showSnackbar(`Undone: ${text}`), reportWriteFailure);
}

/**
 * Each screen has its own host, so the message sits above that screen's footer or tab bar.
 * With `position`, the host shows only the messages for that position.
 */
export function SnackbarHost({ position }: { position?: SnackbarPosition }): ReactNode {
  const isFocused = useIsFocused();
  const message = useSnackbar((state) =>
    isFocused && (position ?? state.position) === state.position ? state.message : null,
  );
  useAnnouncement(message?.text);
  if (message === null) return null;

  const { text, undoChange } = message;
  const action = undoChange && {
    label: 'Undo',
    labelStyle: TEXT_VARIANTS.row,
    contentStyle: styles.action,
    onPress: () => undoMessage(message),
  };
  return (
    <Snackbar
      visible
      duration={Infinity}
      elevation={0}
      action={action}
      onDismiss={dismissSnackbar}
      wrapperStyle={[styles.wrapper, position === 'top' && styles.topWrapper]}
      style={styles.snackbar}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { paddingBottom: 0 },
  // Stops short of the Settings button, so that a tap meant for it cannot hit Undo.
  topWrapper: { top: 0, bottom: 'auto', left: 0, right: MIN_TOUCH_SIZE, width: 'auto' },
  snackbar: { borderRadius: RADIUS.field },
  action: { minHeight: MIN_TOUCH_SIZE },
});
