import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { reportWriteFailure } from '@/lib/hooks/useSubmission';
import { dismissSnackbar, showSnackbar, useSnackbar } from '@/store/snackbar';
import { MIN_TOUCH_SIZE, RADIUS, TEXT_VARIANTS } from '@/theme/tokens';

/** Each screen has its own host, so the message sits above that screen's footer or tab bar. */
export function SnackbarHost(): ReactNode {
  const isFocused = useIsFocused();
  const message = useSnackbar((state) => (isFocused ? state.message : null));
  useAnnouncement(message?.text);
  if (message === null) return null;

  const { text, undoChange } = message;
  const action = undoChange && {
    label: 'Undo',
    labelStyle: TEXT_VARIANTS.row,
    contentStyle: styles.action,
    onPress: () => void undoChange().then(() => showSnackbar('Undone'), reportWriteFailure),
  };
  return (
    <Snackbar
      visible
      duration={Infinity}
      elevation={0}
      action={action}
      onDismiss={dismissSnackbar}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { paddingBottom: 0 },
  snackbar: { borderRadius: RADIUS.field },
  action: { minHeight: MIN_TOUCH_SIZE },
});
