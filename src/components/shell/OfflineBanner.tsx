import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from 'react-native-paper';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useIsOnline } from '@/store/deviceStatus';
import { createStylesHook } from '@/theme/colorScheme';
import { CONTROL_FONT_SCALE_LIMIT, RADIUS, SPACING } from '@/theme/tokens';

const MESSAGE = "You're offline. Entries save on this phone.";

export function OfflineBanner(): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  useAnnouncement(isOnline ? undefined : MESSAGE);
  if (isOnline) return null;
  return (
    <View style={styles.frame}>
      <Icon name="wifi-off" size={16} color="notice" />
      <Banner
        visible
        elevation={0}
        maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
        style={styles.banner}
        contentStyle={styles.content}
      >
        <Text variant="control" color="notice">
          {MESSAGE}
        </Text>
      </Banner>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.small,
    paddingLeft: SPACING.medium,
    borderRadius: RADIUS.field,
    backgroundColor: colors.noticeTint,
  },
  banner: { flex: 1, backgroundColor: 'transparent' },
  // Cancels the space that Paper reserves for a two-line message and a row of actions.
  content: {
    width: 'auto',
    alignSelf: 'stretch',
    marginTop: -17,
    marginBottom: -9,
    marginHorizontal: -8,
  },
}));
