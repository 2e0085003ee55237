import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '@/theme/colorScheme';
import { layout } from '@/theme/layout';
import { RADIUS, SPACING } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { FIELD_HEIGHT, FieldLabel } from './TextField';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  valueText: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A form field that shows its value and opens a picker. */
export function SelectField({ label, valueText, onPress, style }: SelectFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[layout.tightStack, style]}>
      <FieldLabel text={label} />
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={onPress}
        style={[layout.row, styles.field]}
      >
        <Text style={layout.fill}>{valueText}</Text>
        <Icon name="chevron-down" size={20} color="muted" />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    minHeight: FIELD_HEIGHT,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.small,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
}));
