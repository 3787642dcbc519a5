import { View } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="rowTitle"
                color={isSelected ? 'onPrimarySoft' : 'textSecondary'}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.track,
  },
  target: { flex: 1, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.sm,
  },
  selectedSegment: { backgroundColor: colors.card, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
