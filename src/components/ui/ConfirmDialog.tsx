import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import type { DiscardGuard } from '@/lib/hooks/useDiscardGuard';
import { createStylesHook } from '@/theme/colorScheme';
import { layout } from '@/theme/layout';
import { RADIUS, SPACING } from '@/theme/tokens';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmationProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

export function Confirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  children,
}: ConfirmationProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      contentContainerStyle={[layout.stack, styles.content]}
      keyboardShouldPersistTaps="handled"
    >
      <Text variant="section" role="heading">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
      {children}
      <Button label={confirmLabel} variant="expense" onPress={onConfirm} />
      <Button label={cancelLabel} variant="outlined" onPress={onCancel} />
    </ScrollView>
  );
}

/** Asks before a destructive action, for as long as it is mounted. */
export function ConfirmDialog(props: ConfirmationProps): ReactNode {
  const styles = useStyles();
  return (
    // Not animated: iOS cannot dismiss the screen beneath while this is still animating out.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onCancel}
    >
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Confirmation {...props} />
        </View>
      </View>
    </Modal>
  );
}

export function DiscardDialog({ guard }: { guard: DiscardGuard }): ReactNode {
  if (!guard.isConfirming) return null;
  return (
    <ConfirmDialog
      {...DISCARD_QUESTION}
      onConfirm={guard.confirmDiscard}
      onCancel={guard.cancelDiscard}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.large,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  content: { padding: 20 },
}));
