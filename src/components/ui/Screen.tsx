import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '@/theme/colorScheme';
import { layout } from '@/theme/layout';
import { SPACING } from '@/theme/tokens';
import { SnackbarHost } from './SnackbarHost';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when the screen shows messages itself. */
  hasSnackbar?: boolean;
}

/** The frame of every screen outside the tabs: a centered column inside the safe area. */
export function Screen({ header, footer, hasSnackbar = true, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
      <View
        style={[layout.fill, layout.centeredColumn, { paddingTop: top, paddingBottom: bottom }]}
      >
        {header}
        <View style={layout.fill}>
          {children}
          {hasSnackbar && <SnackbarHost />}
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

export function ScrollBody({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.scrollContent}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  footer: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.medium,
    gap: SPACING.small,
  },
}));
