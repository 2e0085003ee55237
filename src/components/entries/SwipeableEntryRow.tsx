import { memo, useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { openEntry } from '@/components/entryForm/entryLinks';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ListedEntry } from '@/lib/db/entries';
import { useEntryActions } from '@/lib/hooks/useEntryActions';
import { reportWriteFailure } from '@/lib/hooks/useSubmission';
import { blockDoubleTap } from '@/store/touchBlocking';
import { createStylesHook } from '@/theme/colorScheme';
import { CONTROL_FONT_SCALE_LIMIT, RADIUS, SPACING } from '@/theme/tokens';
import { EntryRow } from './EntryRow';

interface RowProps {
  entry: ListedEntry;
}

/** Shows the plain row first, because attaching its gestures takes longer than drawing it. */
export const SwipeableEntryRow = memo(function SwipeableEntryRow({ entry }: RowProps): ReactNode {
  const hasGestures = useDeferredValue(true, false);
  return hasGestures ? (
    <RowWithGestures entry={entry} />
  ) : (
    <EntryRow entry={entry} onOpen={openEntry} />
  );
});

function RowWithGestures({ entry }: RowProps): ReactNode {
  const styles = useStyles();
  const { deleteEntry } = useEntryActions();
  const swipeable = useRef<SwipeableMethods>(null);
  // The buttons mount on the first drag, which keeps rows light and out of screen readers' way.
  const [isSwiped, setIsSwiped] = useState(false);

  function editEntry(): void {
    swipeable.current?.close();
    openEntry(entry.id);
  }

  function removeEntry(): void {
    blockDoubleTap();
    deleteEntry(entry).catch(reportWriteFailure);
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={40}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <View style={styles.actions}>
          {isSwiped && (
            <>
              <SwipeAction label="Edit" icon="pencil-outline" color="brand" onPress={editEntry} />
              <SwipeAction
                label="Delete"
                icon="trash-can-outline"
                color="expense"
                onPress={removeEntry}
              />
            </>
          )}
        </View>
      )}
    >
      <EntryRow entry={entry} onOpen={(id) => !isSwiped && openEntry(id)} />
    </Swipeable>
  );
}

interface SwipeActionProps {
  label: string;
  icon: IconName;
  color: 'brand' | 'expense';
  onPress: () => void;
}

function SwipeAction({ label, icon, color, onPress }: SwipeActionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.action, styles[color]]}>
      <Icon name={icon} size={20} color="onFill" />
      <Text variant="label" color="onFill" maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  actions: { flexDirection: 'row', width: 160, gap: SPACING.small, paddingLeft: SPACING.small },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
  brand: { backgroundColor: colors.brand },
  expense: { backgroundColor: colors.expense },
}));
