import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '@/lib/hooks/useGoBack';
import { layout } from '@/theme/layout';
import { CONTROL_FONT_SCALE_LIMIT, SPACING } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  hasBackButton?: boolean;
}

export function ScreenHeader({
  title,
  hasBackButton = true,
  children,
}: ScreenHeaderProps): ReactNode {
  const goBack = useGoBack();
  return (
    <HeaderRow>
      {hasBackButton && (
        <IconButton
          icon="arrow-left"
          label="Back"
          onPress={goBack}
          style={headerStyles.leadingButton}
        />
      )}
      <Text
        variant="title"
        role="heading"
        maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
        style={layout.fill}
      >
        {title}
      </Text>
      {children}
    </HeaderRow>
  );
}

export function HeaderRow({ children }: PropsWithChildren): ReactNode {
  return <View style={headerStyles.row}>{children}</View>;
}

export const headerStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    minHeight: 60,
    paddingHorizontal: SPACING.gutter,
  },
  // These align the icon, and not its larger touch target, with the gutter.
  leadingButton: { marginLeft: -10 },
  trailingButton: { marginRight: -10 },
});
