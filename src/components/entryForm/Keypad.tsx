import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BACKSPACE_KEY } from '@/domain/entryDraft';
import { useMoneyFormat } from '@/lib/hooks/useSelection';
import { createStylesHook } from '@/theme/colorScheme';
import { layout } from '@/theme/layout';
import { CONTROL_FONT_SCALE_LIMIT, RADIUS, SPACING } from '@/theme/tokens';

interface KeypadProps {
  isCompact: boolean;
  onKeyPress: (key: string) => void;
}

export function Keypad({ isCompact, onKeyPress }: KeypadProps): ReactNode {
  const styles = useStyles();
  const { decimalPlaces, locale } = useMoneyFormat();
  const keyRows = [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    [decimalPlaces === 0 ? '00' : locale.decimalSeparator, '0', BACKSPACE_KEY],
  ];
  return (
    <View style={isCompact ? layout.tightStack : styles.keypad}>
      {keyRows.map((keys) => (
        <View key={keys.join()} style={layout.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={key}
              onPress={() => onKeyPress(key)}
              style={[styles.key, !isCompact && styles.tallKey]}
            >
              {key === BACKSPACE_KEY ? (
                <Icon name="backspace-outline" />
              ) : (
                <Text
                  variant="title"
                  selectable={false}
                  maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
                >
                  {key}
                </Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  keypad: { gap: SPACING.small },
  key: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.line,
  },
  tallKey: { minHeight: 54 },
}));
