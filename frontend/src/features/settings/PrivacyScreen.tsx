import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { spacing } from '@/theme/metrics';

const TOPICS = [
  { name: 'phone', icon: 'phone-portrait', tone: 'success' },
  { name: 'server', icon: 'cloud', tone: 'primary' },
  { name: 'ai', icon: 'sparkles', tone: 'violet' },
  { name: 'crashes', icon: 'bug', tone: 'warning' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.privacy.title')} />}>
      {TOPICS.map(({ name, icon, tone }) => (
        <Card key={name}>
          <View style={styles.heading}>
            <IconTile icon={icon} tone={tone} />
            <AppText role="heading" variant="rowTitle" style={styles.title}>
              {t(`settings.privacy.${name}.title`)}
            </AppText>
          </View>
          <AppText color="textSecondary">{t(`settings.privacy.${name}.text`)}</AppText>
        </Card>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
