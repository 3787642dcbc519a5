import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '@/theme/metrics';

import { Chip } from './Chip';
import type { ChoiceProps } from './choice';

/** A row of chips that scrolls sideways. It spans the screen and pads itself by the gutter. */
export function ChipRow<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: GUTTER },
});
