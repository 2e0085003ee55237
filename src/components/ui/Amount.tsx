import type { ReactNode } from 'react';
import type { ColorName } from '@/theme/tokens';
import { Text } from './Text';

interface AmountProps {
  text: string;
  color?: ColorName;
  testID?: string;
}

/** The amount at the end of a row. */
export function Amount({ text, color, testID }: AmountProps): ReactNode {
  return (
    <Text
      variant="row"
      color={color}
      isNumeric
      numberOfLines={1}
      adjustsFontSizeToFit
      testID={testID}
    >
      {text}
    </Text>
  );
}
