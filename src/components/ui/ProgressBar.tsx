import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useColors } from '@/theme/colorScheme';
import { useCardContentWidth } from '@/theme/layout';

const BAR_HEIGHT = 10;

/** A bar as wide as its card. `fraction` is capped at 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const colors = useColors();
  const width = useCardContentWidth();
  const progress = Math.min(fraction, 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(progress * 100)}
    >
      <Bar
        progress={progress}
        width={width}
        height={BAR_HEIGHT}
        borderRadius={BAR_HEIGHT / 2}
        borderWidth={0}
        color={colors.brand}
        unfilledColor={colors.line}
        animated={false}
      />
    </View>
  );
}
