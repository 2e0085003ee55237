import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { useGoBack } from '@/lib/hooks/useGoBack';
import { createStylesHook } from '@/theme/colorScheme';
import { layout } from '@/theme/layout';
import { SPACING } from '@/theme/tokens';

interface MessageScreenProps {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** A full-screen error. It needs no router, so it can be the first thing that the app shows. */
export function MessageScreen({
  actionLabel,
  onAction,
  ...content
}: MessageScreenProps): ReactNode {
  const styles = useStyles();
  useEffect(() => void hideSplashScreen(), []);
  return (
    <ScrollView style={styles.page} contentContainerStyle={[layout.centeredColumn, styles.content]}>
      <EmptyState {...content}>
        <Button label={actionLabel} onPress={onAction} />
      </EmptyState>
    </ScrollView>
  );
}

export function NotFoundScreen(): ReactNode {
  const goBack = useGoBack();
  return (
    <MessageScreen
      icon="compass-off-outline"
      title="We can’t find that page"
      message="The link may be out of date. Your records are safe."
      actionLabel="Back to Tallytent"
      onAction={goBack}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 64,
  },
}));
