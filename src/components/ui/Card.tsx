import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook } from '@/theme/colorScheme';
import { RADIUS, SPACING } from '@/theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.frame, styles.padded, style]} {...props} />;
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactNode {
  const styles = useStyles();
  return <Touchable style={[styles.frame, styles.padded, style]} {...props} />;
}

/** A card of rows with a line between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divided}>{child}</View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  padded: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.medium,
    gap: SPACING.small,
  },
  divided: { borderTopWidth: 1, borderColor: colors.line },
}));
