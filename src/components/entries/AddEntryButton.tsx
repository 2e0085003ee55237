import type { ReactNode } from 'react';
import { openNewEntry } from '@/components/entryForm/entryLinks';
import { IconButton } from '@/components/ui/IconButton';
import { FIELD_HEIGHT } from '@/components/ui/TextField';
import type { EntryType } from '@/domain/records';
import { createStylesHook } from '@/theme/colorScheme';
import { RADIUS } from '@/theme/tokens';

/** Not a floating button: that would cover amounts, and sit where Undo appears after a save. */
export function AddEntryButton({ type = 'earning' }: { type?: EntryType }): ReactNode {
  const styles = useStyles();
  return (
    <IconButton
      icon="plus"
      label="Add entry"
      color="onFill"
      onPress={() => openNewEntry(type)}
      style={styles.button}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: FIELD_HEIGHT,
    height: FIELD_HEIGHT,
    borderRadius: RADIUS.field,
    backgroundColor: colors.brand,
  },
}));
