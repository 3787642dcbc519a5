import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { useDatabaseMutation } from '@/database/queries';
import type { Material } from '@/database/schema/materials';
import { useRepository } from '@/features/directions/activeDirection';
import { formatSeconds } from '@/i18n/format';
import { spacing } from '@/theme/metrics';

import { formatRate } from './formatRate';
import { PLAYBACK_RATES } from './playerPreferences';
import { createPlayerRepository } from './playerRepository';
import type { PlayerContent } from './usePlayerContent';
import { useUpdatePlayerPreferences } from './useUpdatePlayerPreferences';

const OFFSET_STEP_MS = 200;

export function PlaybackOptionsSheet({
  content,
  onClose,
}: {
  content: PlayerContent;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const updatePreferences = useUpdatePlayerPreferences();
  const { material, mediaUri, isTimed, hasTranslations, preferences } = content;
  return (
    <Sheet title={t('player.options')} onClose={onClose}>
      <SectionLabel label={t('player.speed')} />
      <SegmentedControl
        label={t('player.speed')}
        options={PLAYBACK_RATES.map((rate) => ({ value: rate, label: formatRate(rate) }))}
        value={preferences.rate}
        onChange={(rate) => updatePreferences({ rate })}
      />
      <ListGroup isPlain>
        {(isTimed || !mediaUri) && (
          <SwitchRow
            title={t('player.pauseAfterLine')}
            subtitle={t('player.pauseAfterLineHint')}
            isOn={preferences.pausesAfterLine}
            onChange={(pausesAfterLine) => updatePreferences({ pausesAfterLine })}
          />
        )}
        {hasTranslations && (
          <SwitchRow
            title={t('player.showTranslations')}
            isOn={preferences.showsTranslations}
            onChange={(showsTranslations) => updatePreferences({ showsTranslations })}
          />
        )}
        {isTimed && mediaUri !== null && <SubtitleOffsetRow material={material} />}
      </ListGroup>
    </Sheet>
  );
}

function SubtitleOffsetRow({ material: { id, subtitleOffsetMs } }: { material: Material }) {
  const { t } = useTranslation();
  const repository = useRepository(createPlayerRepository);
  const { mutate: shiftOffset } = useDatabaseMutation((changeMs: number) =>
    repository.saveSubtitleOffset(id, subtitleOffsetMs + changeMs),
  );
  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('player.subtitlesEarlier')}
        onPress={() => shiftOffset(-OFFSET_STEP_MS)}
      />
      <AppText aria-live="polite" variant="rowTitle" isCentered style={styles.offset}>
        {`${subtitleOffsetMs > 0 ? '+' : ''}${formatSeconds(subtitleOffsetMs)}`}
      </AppText>
      <IconButton
        icon="add"
        label={t('player.subtitlesLater')}
        onPress={() => shiftOffset(OFFSET_STEP_MS)}
      />
    </View>
  );
  return (
    <ListRow
      title={t('player.subtitleOffset')}
      subtitle={t('player.subtitleOffsetHint')}
      trailing={stepper}
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  offset: { minWidth: 52, fontVariant: ['tabular-nums'] },
});
