import { type Language, LANGUAGES } from '@phrasefinch/contract/languages';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { OptionTile } from '@/components/OptionTile';
import { LANGUAGE_LABELS } from '@/i18n/languageLabels';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

interface LanguageGridProps {
  title: string;
  value: Language | null;
  isDisabled?: (language: Language) => boolean;
  onChange: (language: Language) => void;
}

export function LanguageGrid({ title, value, isDisabled, onChange }: LanguageGridProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {LANGUAGES.map((language) => {
          const { endonym, badge } = LANGUAGE_LABELS[language];
          return (
            <OptionTile
              key={language}
              label={endonym}
              state={language === value ? 'selected' : 'idle'}
              isDisabled={isDisabled?.(language)}
              onPress={() => onChange(language)}
              style={styles.tile}
              faceStyle={styles.face}
            >
              {(contentColor) => (
                <>
                  <View style={styles.badge}>
                    <AppText variant="caption" color="textSecondary" language={language}>
                      {badge}
                    </AppText>
                  </View>
                  <AppText
                    variant="rowTitle"
                    color={contentColor}
                    language={language}
                    style={styles.name}
                  >
                    {endonym}
                  </AppText>
                </>
              )}
            </OptionTile>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: spacing.md, marginBottom: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexBasis: '40%', flexGrow: 1 },
  face: {
    minHeight: 46,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  badge: {
    minWidth: 32,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.background,
  },
  name: { flexShrink: 1 },
}));
