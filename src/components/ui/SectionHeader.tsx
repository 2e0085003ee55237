import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/theme/layout';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';
import { Text } from './Text';

export function SectionHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={[layout.spreadRow, styles.header]}>
      <Text variant="section" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets a trailing button keep its touch size without spreading the sections.
  header: { minHeight: MIN_TOUCH_SIZE, marginVertical: -SPACING.small, alignContent: 'center' },
});
