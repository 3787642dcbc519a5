import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Touchable } from '@/components/Touchable';
import type { ExamKind } from '@/database/schema/exams';
import { useAppNavigation } from '@/navigation/routes';
import { spacing } from '@/theme/metrics';

import { APPEARANCES } from './appearance';

export function ShortcutRow({ onStart }: { onStart: (kind: ExamKind) => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const shortcuts = [
    {
      ...APPEARANCES.practice,
      label: t('exams.kinds.practice'),
      onPress: () => onStart('practice'),
    },
    { ...APPEARANCES.exam, label: t('exams.kinds.exam'), onPress: () => onStart('exam') },
    {
      ...APPEARANCES.mistakes,
      label: t('exams.mistakes.title'),
      onPress: () => navigation.navigate('Mistakes'),
    },
    {
      ...APPEARANCES.history,
      label: t('exams.history.title'),
      onPress: () => navigation.navigate('ExamHistory'),
    },
  ];
  return (
    <Card style={styles.card}>
      {shortcuts.map(({ icon, tone, label, onPress }) => (
        <Touchable key={icon} aria-label={label} onPress={onPress} style={styles.shortcut}>
          <IconTile icon={icon} tone={tone} size={48} />
          <AppText variant="secondary" weight="semibold" isCentered maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: spacing.sm },
  shortcut: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
