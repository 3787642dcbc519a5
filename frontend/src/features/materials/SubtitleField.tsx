import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { Separator } from '@/components/Separator';
import { TextButton } from '@/components/TextButton';
import { useDirection } from '@/features/directions/activeDirection';
import { formatBytes, formatTimestamp } from '@/i18n/format';
import { MAX_SUBTITLE_BYTES, type SubtitleCue } from '@/text/subtitles/readSubtitleFile';
import { spacing } from '@/theme/metrics';

import { FileField } from './FileField';
import { PickedFileRow } from './PickedFileRow';
import type { PickedSubtitles } from './pickFiles';
import { useSubtitlePick } from './useFilePicks';

const PREVIEW_LINE_COUNT = 4;
/** Beside a media preview, there is room for less. */
const OPTIONAL_PREVIEW_LINE_COUNT = 1;

interface SubtitleFieldProps {
  subtitles: PickedSubtitles | null;
  isOptional: boolean;
  onChange: (subtitles: PickedSubtitles | null) => void;
}

export function SubtitleField({ subtitles, isOptional, onChange }: SubtitleFieldProps) {
  const { t } = useTranslation();
  const pick = useSubtitlePick(onChange);
  const lineCount = isOptional ? OPTIONAL_PREVIEW_LINE_COUNT : PREVIEW_LINE_COUNT;
  const action = isOptional ? (
    <IconButton
      icon="close"
      variant="plain"
      label={t('materials.form.removeSubtitles')}
      onPress={() => onChange(null)}
    />
  ) : (
    <TextButton label={t('materials.form.change')} onPress={pick.startPick} />
  );
  return (
    <FileField
      type="subtitle"
      label={t('materials.form.subtitles')}
      hint={
        isOptional
          ? t('materials.form.optionalSubtitleHint')
          : t('materials.form.subtitleHint', { limit: formatBytes(MAX_SUBTITLE_BYTES) })
      }
      isOptional={isOptional}
      pick={pick}
    >
      {subtitles && (
        <>
          <PickedFileRow
            name={subtitles.name}
            details={t('materials.timedLineCount', { count: subtitles.cues.length })}
            leading={<IconTile icon="checkmark-circle" tone="success" />}
            action={action}
          />
          <Separator />
          {subtitles.cues.slice(0, lineCount).map((cue, index) => (
            <PreviewLine key={index} cue={cue} />
          ))}
          {subtitles.skippedCueCount > 0 && (
            <Notice message={t('materials.skippedCount', { count: subtitles.skippedCueCount })} />
          )}
        </>
      )}
    </FileField>
  );
}

function PreviewLine({ cue }: { cue: SubtitleCue }) {
  const { targetLang } = useDirection();
  return (
    <View style={styles.line}>
      <View>
        <Pill label={formatTimestamp(cue.startMs)} />
      </View>
      <View style={styles.lineText}>
        <AppText language={targetLang} numberOfLines={2}>
          {cue.text}
        </AppText>
        {cue.translation !== undefined && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {cue.translation}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, paddingVertical: 2 },
  lineText: { flex: 1 },
});
