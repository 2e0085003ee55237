import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '@/theme/colorScheme';
import { layout } from '@/theme/layout';
import { RADIUS, SPACING } from '@/theme/tokens';
import { Confirmation, DISCARD_QUESTION } from './ConfirmDialog';
import { IconButton } from './IconButton';
import { ScrollBody } from './Screen';
import { HeaderRow, headerStyles } from './ScreenHeader';
import { Text } from './Text';

const SetIsDirtyContext = createContext<((isDirty: boolean) => void) | null>(null);

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Fills the screen, so that the sheet keeps its height while a search narrows its list. */
  isFullHeight?: boolean;
  onClose: () => void;
}

/** A bottom sheet, shown for as long as it is mounted. */
export function Sheet({ title, isFullHeight = false, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function requestClose(): void {
    if (isDirty) setIsConfirming(true);
    else onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.backdrop}
      >
        <View
          style={[
            layout.centeredColumn,
            styles.sheet,
            isFullHeight && layout.fill,
            { paddingBottom: bottom },
          ]}
        >
          {/* The question replaces the content, since iOS cannot dismiss stacked modals at once. */}
          {isConfirming && (
            <Confirmation
              {...DISCARD_QUESTION}
              onConfirm={onClose}
              onCancel={() => setIsConfirming(false)}
            />
          )}
          <View style={[styles.content, isConfirming && styles.hidden]}>
            <HeaderRow>
              <Text variant="section" role="heading" style={layout.fill}>
                {title}
              </Text>
              <IconButton
                icon="close"
                label="Close"
                onPress={requestClose}
                style={headerStyles.trailingButton}
              />
            </HeaderRow>
            <SetIsDirtyContext value={setIsDirty}>{children}</SetIsDirtyContext>
          </View>
        </View>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={requestClose}
          style={[!isFullHeight && layout.fill, { minHeight: top + SPACING.large }]}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface SheetFormProps extends PropsWithChildren {
  /** While true, the enclosing sheet asks before it closes. */
  isDirty: boolean;
  footer: ReactNode;
}

export function SheetForm({ isDirty, footer, children }: SheetFormProps): ReactNode {
  const setIsDirty = use(SetIsDirtyContext);
  useEffect(() => setIsDirty?.(isDirty), [isDirty, setIsDirty]);
  return (
    <>
      <ScrollBody>{children}</ScrollBody>
      <SheetSection>{footer}</SheetSection>
    </>
  );
}

/** The part of a sheet that stays fixed while its list scrolls. */
export function SheetSection({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <View style={styles.section}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  // Reversed so that the sheet comes first in focus order, yet sits at the bottom.
  backdrop: { flex: 1, flexDirection: 'column-reverse', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  content: { flexGrow: 1, flexShrink: 1 },
  hidden: { display: 'none' },
  section: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.medium, gap: SPACING.small },
}));
