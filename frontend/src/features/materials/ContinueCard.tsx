import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { HeroCard } from '@/components/HeroCard';
import { ProgressBar } from '@/components/ProgressBar';
import type { Material } from '@/database/schema/materials';
import { formatTimestamp } from '@/i18n/format';
import { spacing } from '@/theme/metrics';

interface ContinueCardProps {
  material: Material;
  onOpen: () => void;
}

export function ContinueCard({ material, onOpen }: ContinueCardProps) {
  const { t } = useTranslation();
  const { title, segmentCount, lastSegmentIndex, lastPositionMs, durationMs } = material;

  function getPosition(): { label: string; progress: number } {
    if (segmentCount > 0) {
      const lineNumber = Math.min(lastSegmentIndex + 1, segmentCount);
      return {
        label: t('materials.linePosition', { lineNumber, lineCount: segmentCount }),
        progress: lineNumber / segmentCount,
      };
    }
    if (!durationMs) return { label: t(`materials.types.${material.type}`), progress: 0 };
    return {
      label: `${formatTimestamp(lastPositionMs)} / ${formatTimestamp(durationMs)}`,
      progress: lastPositionMs / durationMs,
    };
  }

  const { label, progress } = getPosition();
  return (
    <HeroCard style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="label" color="onHero">
            {t('common.continue')}
          </AppText>
          <AppText variant="tabTitle" color="onHero" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" color="onHero">
            {label}
          </AppText>
        </View>
        <BlockButton
          label={t('materials.continueWith', { title })}
          icon="play"
          variant="hero"
          isIconOnly
          onPress={onOpen}
        />
      </View>
      <ProgressBar label={t('common.progress')} progress={progress} variant="hero" />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
