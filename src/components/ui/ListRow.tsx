import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '@/theme/layout';
import { SPACING } from '@/theme/tokens';
import { Icon, IconBadge, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_TEXT_WIDTH = 105;

interface RowContentProps {
  title: string;
  caption?: ReactNode;
  icon?: IconName;
  /** Shown at the end of the row. It moves to its own line when it would squeeze the title. */
  trailing?: ReactNode;
  /** Truncates the title and the caption. */
  numberOfLines?: number;
}

/** An icon, a title with its caption, and a trailing figure. */
export function RowContent({
  title,
  caption,
  icon,
  trailing,
  numberOfLines,
}: RowContentProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[layout.iconRow, styles.content]}>
      {icon && <IconBadge name={icon} />}
      <View style={[layout.spreadRow, layout.fill]}>
        <View style={[styles.content, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="row" numberOfLines={numberOfLines}>
            {title}
          </Text>
          {caption !== undefined && (
            <Text variant="caption" color="muted" numberOfLines={numberOfLines}>
              {caption}
            </Text>
          )}
        </View>
        {trailing}
      </View>
    </View>
  );
}

/** A row of a `RowGroup`. With `onPress` it is a button that ends in a chevron. */
export function ListRow({
  onPress,
  ...content
}: RowContentProps & { onPress?: () => void }): ReactNode {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={content.title}
      accessibilityHint={typeof content.caption === 'string' ? content.caption : undefined}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      <Icon name="chevron-right" size={20} color="muted" />
    </Touchable>
  );
}

interface OptionRowProps extends RowContentProps {
  isSelected?: boolean;
  onPress: () => void;
}

/** One choice in a sheet's list. */
export function OptionRow({ isSelected, onPress, ...content }: OptionRowProps): ReactNode {
  return (
    <Touchable accessibilityState={{ selected: isSelected }} onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      {isSelected && <Icon name="check" color="brand" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, flexShrink: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: 52,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.medium,
  },
});
