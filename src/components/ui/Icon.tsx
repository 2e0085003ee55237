import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createStylesHook, useColors } from '@/theme/colorScheme';
import type { ColorName } from '@/theme/tokens';
import iconPaths from '../../../assets/iconPaths.json';

export type IconName = keyof typeof iconPaths;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control that holds it carries the accessible name. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={styles.icon} aria-hidden>
      <Path d={iconPaths[name]} fill={colors[color]} />
    </Svg>
  );
}

/** An icon on a tinted square. */
export function IconBadge({ name, size = 36 }: Omit<IconProps, 'color'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { width: size, height: size, borderRadius: size * 0.28 }]}>
      <Icon name={name} size={Math.round(size * 0.56)} color="brand" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  icon: { flexShrink: 0 },
  badge: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.brandTint },
}));
