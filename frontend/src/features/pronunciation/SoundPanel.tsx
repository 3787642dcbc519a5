import type { Language } from '@phrasefinch/contract/languages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomPanel } from '@/components/BottomPanel';
import { IconButton } from '@/components/IconButton';
import { RecordAndCompare } from '@/features/audio/RecordAndCompare';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { formatExample, formatHints } from './formatUnit';
import { getSymbolStyle } from './getSymbolStyle';
import type { SoundUnit } from './soundMap';

const SYMBOL_TILE_SIZE = 60;
/** The panel does not scroll, and has to leave room for the table. */
const MAX_PANEL_FONT_SCALE = 1.4;

interface SoundPanelProps {
  unit: SoundUnit;
  language: Language;
  speakText: (text: string) => Promise<unknown>;
  stopPlayback: () => void;
}

export function SoundPanel({ unit, language, speakText, stopPlayback }: SoundPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { symbol, caption, hints, example, spokenText } = unit;
  const exampleText = formatExample(example);
  return (
    <BottomPanel>
      <View style={styles.summary}>
        <View style={styles.symbolTile}>
          <AppText
            variant={symbol.length > 1 ? 'tabTitle' : 'display'}
            color="onPrimarySoft"
            language={language}
            maxFontSizeMultiplier={1}
            style={getSymbolStyle(symbol)}
          >
            {symbol}
          </AppText>
        </View>
        <View aria-live="polite" style={styles.text}>
          <AppText
            variant="rowTitle"
            language={language}
            maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
          >
            {caption === example.text ? exampleText : `${caption} · ${exampleText}`}
          </AppText>
          <AppText
            variant="secondary"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
          >
            {formatHints(hints)}
          </AppText>
        </View>
        {spokenText !== example.text && (
          <IconButton
            icon="play"
            label={t('pronunciation.listenToExample', { text: example.text })}
            onPress={() => void speakText(example.text)}
          />
        )}
      </View>
      <RecordAndCompare
        key={`${symbol} ${spokenText}`}
        variant="compact"
        playOriginal={() => speakText(spokenText)}
        stopOriginal={stopPlayback}
      />
    </BottomPanel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The minimum fits the usual hint, so that the table does not move between taps.
  summary: { minHeight: 78, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  symbolTile: {
    minWidth: SYMBOL_TILE_SIZE,
    height: SYMBOL_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.primarySoft,
  },
  text: { flex: 1, gap: spacing.xs / 2 },
}));
