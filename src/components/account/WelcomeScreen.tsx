import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/ListRow';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { createGuestAccount } from '@/lib/db/account';
import { useDatabase } from '@/lib/hooks/useRuntime';
import { reportWriteFailure } from '@/lib/hooks/useSubmission';
import { layout } from '@/theme/layout';
import { CONTROL_FONT_SCALE_LIMIT, SPACING } from '@/theme/tokens';
import { SignInControl } from './SignInControl';

const BENEFITS = [
  {
    icon: 'lightning-bolt-outline',
    title: 'Log a sale in one tap',
    caption: 'Your profit updates as you go.',
  },
  { icon: 'wifi-off', title: 'No signal needed', caption: 'Everything saves on your phone first.' },
  {
    icon: 'tag-outline',
    title: 'Price with confidence',
    caption: 'See what each product costs to make.',
  },
] as const;

export function WelcomeScreen(): ReactNode {
  const database = useDatabase();
  return (
    <Screen
      footer={
        <>
          <SignInControl label="Sign in" />
          <Button
            label="Continue as guest"
            variant="outlined"
            onPress={() => void createGuestAccount(database).catch(reportWriteFailure)}
          />
          <Text
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
            style={layout.centeredText}
          >
            Guest records stay on this phone.{'\n'}Create an account any time and keep them all.
          </Text>
        </>
      }
    >
      <ScrollBody>
        <View style={[layout.iconRow, styles.brand]}>
          <Image source={require('../../../assets/logo.png')} style={styles.logo} aria-hidden />
          <Text variant="title" maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}>
            Tallytent
          </Text>
        </View>
        <Text
          variant="headline"
          role="heading"
          maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
          style={styles.headline}
        >
          Know what you made today.
        </Text>
        {BENEFITS.map((benefit) => (
          <Card key={benefit.title}>
            <RowContent {...benefit} />
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { marginTop: SPACING.large },
  logo: { width: 64, height: 64 },
  headline: { marginVertical: SPACING.medium },
});
