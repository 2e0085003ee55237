import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useColors } from '@/theme/colorScheme';
import { layout } from '@/theme/layout';
import { BUTTON_HEIGHT } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export function ErrorMessage({ text }: { text: string | undefined }): ReactNode {
  useAnnouncement(text);
  if (text === undefined) return null;
  return (
    <View aria-live="polite">
      <Text variant="control" color="expense" role="alert">
        {text}
      </Text>
    </View>
  );
}

export function WarningMessage({ text }: { text: string }): ReactNode {
  return (
    <View style={layout.row}>
      <Icon name="alert-outline" size={16} color="notice" />
      <Text variant="caption" color="notice" style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

/** A spinner that says what is in progress. It is as tall as the button that it replaces. */
export function ProgressMessage({ text }: { text: string }): ReactNode {
  const colors = useColors();
  useAnnouncement(text);
  return (
    <View style={[layout.row, styles.progress]} aria-live="polite">
      <ActivityIndicator color={colors.brand} aria-label={text} />
      <Text variant="row" style={layout.shrink}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: BUTTON_HEIGHT, justifyContent: 'center' },
});
