import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { AiPracticeScreen } from '@/features/aiPractice/AiPracticeScreen';
import { WordBankScreen } from '@/features/bank/WordBankScreen';
import { useMeaningLookup } from '@/features/dictionary/useMeaningLookup';
import { ExamsScreen } from '@/features/exams/ExamsScreen';
import { MaterialsScreen } from '@/features/materials/MaterialsScreen';
import { useReminderScheduling } from '@/features/reminders/useReminderScheduling';
import { ReviewScreen } from '@/features/review/ReviewScreen';
import { useDueCount } from '@/features/review/useDueCount';
import { useStorageMaintenance } from '@/features/storage/useStorageMaintenance';
import { spacing } from '@/theme/metrics';
import { FONT_FAMILY, textVariants } from '@/theme/typography';
import { useColors } from '@/theme/useTheme';

import type { HomeTabRoutes } from './routes';

const Tabs = createBottomTabNavigator<HomeTabRoutes>();

const TAB_BAR_HEIGHT = 58;
const MAX_BADGE_COUNT = 99;

function createTabOptions(
  title: string,
  icon: 'library' | 'bookmark' | 'albums' | 'sparkles' | 'school',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={25}
        color={focused ? 'primary' : 'textSecondary'}
      />
    ),
  };
}

export function HomeTabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const dueCount = useDueCount();
  useMeaningLookup();
  useReminderScheduling();
  useStorageMaintenance();

  const reviewOptions = createTabOptions(t('tabs.review'), 'albums');
  if (dueCount > 0) {
    reviewOptions.tabBarBadge = dueCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : dueCount;
    reviewOptions.tabBarAccessibilityLabel = t('tabs.reviewWithDueCount', { count: dueCount });
  }

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: [styles.badge, { color: colors.onPrimary }],
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs / 2 },
      }}
    >
      <Tabs.Screen
        name="Materials"
        component={MaterialsScreen}
        options={createTabOptions(t('tabs.materials'), 'library')}
      />
      <Tabs.Screen
        name="WordBank"
        component={WordBankScreen}
        options={createTabOptions(t('tabs.wordBank'), 'bookmark')}
      />
      <Tabs.Screen name="Review" component={ReviewScreen} options={reviewOptions} />
      <Tabs.Screen
        name="AiPractice"
        component={AiPracticeScreen}
        options={createTabOptions(t('tabs.ai'), 'sparkles')}
      />
      <Tabs.Screen
        name="Exams"
        component={ExamsScreen}
        options={createTabOptions(t('tabs.exams'), 'school')}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  // The label may use the item's padding, which a narrow phone needs.
  label: {
    ...textVariants.tabLabel,
    fontFamily: FONT_FAMILY,
    marginHorizontal: -spacing.xs,
    maxWidth: '118%',
  },
  badge: { fontFamily: FONT_FAMILY, fontSize: textVariants.tabLabel.fontSize, fontWeight: '700' },
});
