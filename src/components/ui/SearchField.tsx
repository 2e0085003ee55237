import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { FIELD_HEIGHT, TextField } from './TextField';

// Each word of a search is one SQL condition, so the length bounds the statement.
const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <View>
      <TextField
        {...props}

        isLabelHidden
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        contentStyle={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="magnify" size={20} color="muted" />
      </View>
      {props.value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          color="muted"
          onPress={() => props.onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 38 },
  icon: {
    position: 'absolute',
    left: SPACING.medium,
    height: FIELD_HEIGHT,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  clearButton: { position: 'absolute', right: 0, height: FIELD_HEIGHT },
});
