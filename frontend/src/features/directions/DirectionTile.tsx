import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { OptionTile } from '@/components/OptionTile';
import { LANGUAGE_LABELS } from '@/i18n/languageLabels';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import type { DirectionSummary } from './directionRepository';
import { formatDirection } from './formatDirection';

interface DirectionTileProps {
  direction: DirectionSummary;
  onSelect: () => void;
  onOpenMenu: () => void;
}

export function DirectionTile({ direction, onSelect, onOpenMenu }: DirectionTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = formatDirection(direction);
  const counts = [
    t('directions.materialCount', { count: direction.materialCount }),
    t('directions.savedCount', { count: direction.itemCount }),
  ];
  if (direction.dueCount > 0) counts.push(t('directions.dueCount', { count: direction.dueCount }));

  return (
    <View>
      <OptionTile
        label={[name, ...counts].join(', ')}
        state={direction.active ? 'selected' : 'idle'}
        onPress={onSelect}
        faceStyle={styles.face}
      >
        {(contentColor) => (
          <>
            <View style={styles.badge}>
              <AppText variant="heading" color="onPrimary" allowFontScaling={false}>
                {LANGUAGE_LABELS[direction.targetLang].badge}
              </AppText>
            </View>
            <View style={styles.text}>
              <AppText variant="bodyLarge" weight="semibold" color={contentColor}>
                {name}
              </AppText>
              <AppText variant="secondary" color="textSecondary">
                {counts.join(' · ')}
              </AppText>
            </View>
          </>
        )}
      </OptionTile>
      <View style={styles.menuButton}>
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          label={t('common.optionsFor', { name })}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  face: { paddingVertical: spacing.lg, paddingRight: MIN_TOUCH_SIZE + spacing.sm },
  badge: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.primary,
  },
  text: { flex: 1 },
  menuButton: {
    position: 'absolute',
    top: 0,
    right: spacing.sm,
    bottom: 0,
    justifyContent: 'center',
  },
}));
