import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { ConnectionNotice } from '@/features/auth/ConnectionNotice';
import { LANGUAGE_LABELS } from '@/i18n/languageLabels';
import { useAppNavigation } from '@/navigation/routes';
import { GUTTER, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { useDirection } from './activeDirection';
import { formatDirection } from './formatDirection';

/** Below this width the switcher shows the target's badge alone, which leaves room for the title. */
const MIN_FULL_SWITCHER_WIDTH = 375;

interface HomeHeaderProps {
  title: string;
  /** The tab's own button, such as "+". */
  action?: ReactNode;
  /** For a tab that shows its own offline state. */
  isNoticeHidden?: boolean;
}

/** The header of every tab: its title, the direction switcher and Settings. */
export function HomeHeader({ title, action, isNoticeHidden = false }: HomeHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const direction = useDirection();
  const isNarrow = useWindowDimensions().width < MIN_FULL_SWITCHER_WIDTH;
  return (
    <View>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant={isNarrow ? 'heading' : 'tabTitle'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </AppText>
        <Touchable
          aria-label={t('directions.switch', { direction: formatDirection(direction) })}
          onPress={() => navigation.navigate('Directions')}
          style={styles.switcher}
        >
          <AppText
            variant="secondary"
            weight="semibold"
            color="onPrimarySoft"
            maxFontSizeMultiplier={1.2}
          >
            {isNarrow
              ? LANGUAGE_LABELS[direction.targetLang].badge
              : formatDirection(direction, 'abbreviation')}
          </AppText>
          <Icon name="chevron-down" size={13} color="onPrimarySoft" />
        </Touchable>
        <IconButton
          icon="settings-outline"
          label={t('common.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
        {action}
      </View>
      {!isNoticeHidden && <ConnectionNotice />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  switcher: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.card,
  },
}));
