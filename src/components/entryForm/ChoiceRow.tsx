import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, type Option } from '@/components/ui/Chip';
import { layout } from '@/theme/layout';

// The number of leading chips that show without scrolling on a small phone.
const VISIBLE_CHIP_COUNT = 2;

interface ChoiceRowProps extends PropsWithChildren {
  options: readonly Option<string>[];
  selected: Option<string> | null;
  onPress: (value: string) => void;
}

/** Moves `pinned` among the visible chips, unless it is there already. */
function pinOption(
  options: readonly Option<string>[],
  pinned: Option<string> | null,
): readonly Option<string>[] {
  const isVisible = options
    .slice(0, VISIBLE_CHIP_COUNT)
    .some(({ value }) => value === pinned?.value);
  if (pinned === null || isVisible) return options;
  const reordered = options.filter(({ value }) => value !== pinned.value);
  reordered.splice(VISIBLE_CHIP_COUNT - 1, 0, pinned);
  return reordered;
}

/**
 * One scrolling line of chips, followed by `children`. A selection made elsewhere is moved into
 * view, while a tapped chip stays where it is.
 */
export function ChoiceRow({ options, selected, onPress, children }: ChoiceRowProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const [lastTap, setLastTap] = useState<{ value: string; pinned: Option<string> | null }>();
  const isTapped = lastTap !== undefined && (selected === null || selected.value === lastTap.value);
  const pinned = isTapped ? lastTap.pinned : selected;

  useEffect(() => scrollView.current?.scrollTo({ x: 0, animated: false }), [pinned?.value]);

  return (
    <View style={layout.row}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={layout.row}
      >
        {pinOption(options, pinned).map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            style={styles.chip}
            isSelected={value === selected?.value}
            onPress={() => {
              setLastTap({ value, pinned });
              onPress(value);
            }}
          />
        ))}
      </ScrollView>
      {children}
    </View>
  );
}

// One long name must not push every other chip out of view.
const styles = StyleSheet.create({ chip: { maxWidth: 170 } });
