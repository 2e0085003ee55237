import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '@/theme/colorScheme';
import { layout } from '@/theme/layout';
import { RADIUS, SPACING } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  /** Leave it out for a chip that is an action and not a choice. */
  isSelected?: boolean;
  icon?: IconName;
  opensMenu?: boolean;
}

export function Chip({
  label,
  isSelected,
  icon,
  opensMenu,
  style,
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'text';
  return (
    <Touchable
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={isSelected ? 'onFill' : 'brand'} />}
      <Text variant="control" color={color} numberOfLines={1} style={layout.shrink}>
        {label}
      </Text>
      {opensMenu && <Icon name="chevron-down" size={18} color={color} />}
    </Touchable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  chipStyle?: StyleProp<ViewStyle>;
  /** Further chips on the same row. */
  children?: ReactNode;
}

export function ChipGroup<Value>({
  options,
  value,
  onChange,
  chipStyle,
  children,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <View style={layout.wrappingRow}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={chipStyle}
        />
      ))}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    maxWidth: 240,
    paddingHorizontal: SPACING.medium,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
}));
