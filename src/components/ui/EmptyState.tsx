import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/theme/layout';
import { SPACING } from '@/theme/tokens';
import { Card } from './Card';
import { IconBadge, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** Says why there is nothing to show. `children` is the button that changes that. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      <IconBadge name={icon} size={48} />
      <Text variant="section" role="heading" style={layout.centeredText}>
        {title}
      </Text>
      <Text color="muted" style={layout.centeredText}>
        {message}
      </Text>
      <View style={styles.action}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: SPACING.large, paddingBottom: SPACING.gutter },
  action: { alignSelf: 'stretch', marginTop: SPACING.small, gap: SPACING.small },
});
