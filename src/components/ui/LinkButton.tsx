import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, type ColorName } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
}

export function LinkButton({ label, onPress, icon, color = 'brand' }: LinkButtonProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="control" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
  },
});
