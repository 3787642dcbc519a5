import type { Language } from '@phrasefinch/contract/languages';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { OptionTile } from '@/components/OptionTile';
import { SectionLabel } from '@/components/SectionLabel';
import { spacing } from '@/theme/metrics';

import { getSymbolStyle } from './getSymbolStyle';
import type { SoundSection, SoundUnit } from './soundMap';

const MAX_LARGE_SYMBOL_LENGTH = 3;
/** A tile keeps its column's width, so its text can grow only this much. */
const MAX_TILE_FONT_SCALE = 1.3;

interface SoundGridProps {
  section: SoundSection;
  language: Language;
  selectedUnit: SoundUnit | undefined;
  /** Must keep its identity, so that a tap renders two tiles and not the whole table. */
  onSelectUnit: (unit: SoundUnit) => void;
}

export function SoundGrid({ section, language, selectedUnit, onSelectUnit }: SoundGridProps) {
  const { t } = useTranslation();
  const label = t(`pronunciation.sections.${section.id}`);
  const width = `${100 / section.columnCount}%` as const;
  return (
    <View style={styles.section}>
      <SectionLabel label={label} />
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {section.cells.map((unit, index) => (
          <View key={index} style={[styles.cell, { width }]}>
            {unit && (
              <SoundTile
                unit={unit}
                language={language}
                isSelected={unit === selectedUnit}
                onSelectUnit={onSelectUnit}
              />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

interface SoundTileProps extends Pick<SoundGridProps, 'language' | 'onSelectUnit'> {
  unit: SoundUnit;
  isSelected: boolean;
}

const SoundTile = memo(function SoundTile({
  unit,
  language,
  isSelected,
  onSelectUnit,
}: SoundTileProps) {
  const { symbol, caption } = unit;
  return (
    <OptionTile
      label={`${symbol} ${caption}`}
      state={isSelected ? 'selected' : 'idle'}
      onPress={() => onSelectUnit(unit)}
      style={styles.tile}
      faceStyle={styles.face}
    >
      {(contentColor) => (
        <>
          <AppText
            variant={symbol.length > MAX_LARGE_SYMBOL_LENGTH ? 'heading' : 'tabTitle'}
            color={contentColor}
            language={language}
            maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            isCentered
            style={getSymbolStyle(symbol)}
          >
            {symbol}
          </AppText>
          <AppText
            variant="secondary"
            color={isSelected ? contentColor : 'textSecondary'}
            language={language}
            maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            isCentered
          >
            {caption}
          </AppText>
        </>
      )}
    </OptionTile>
  );
});

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: { flexGrow: 1 },
  face: {
    minHeight: 58,
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.xs,
  },
});
