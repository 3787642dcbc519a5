import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useSentencePlayback } from '@/features/audio/useSentencePlayback';
import { useDirection } from '@/features/directions/activeDirection';
import { GUTTER, spacing } from '@/theme/metrics';

import { createSoundTabs } from './createSoundTabs';
import { SoundGrid } from './SoundGrid';
import { listUnits, type SoundUnit } from './soundMap';
import { SoundPanel } from './SoundPanel';

export function PronunciationMapScreen() {
  const { t } = useTranslation();
  const { targetLang } = useDirection();
  const { speakText, stopPlayback } = useSentencePlayback();
  const tabs = useMemo(() => createSoundTabs(targetLang), [targetLang]);
  const [tabIndex, setTabIndex] = useState(0);
  const [tappedUnit, setTappedUnit] = useState<SoundUnit>();
  const tab = tabs[tabIndex];
  const units = tab ? listUnits(tab) : [];
  const selectedUnit = units.find((unit) => unit === tappedUnit) ?? units[0];

  const selectUnit = useCallback(
    (unit: SoundUnit) => {
      setTappedUnit(unit);
      void speakText(unit.spokenText);
    },
    [speakText],
  );

  return (
    <Screen header={<ScreenHeader title={t(`pronunciation.title.${targetLang}`)} />}>
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('pronunciation.groups')}
          options={tabs.map(({ id }, value) => ({ value, label: t(`pronunciation.tabs.${id}`) }))}
          value={tabIndex}
          onChange={setTabIndex}
        />
      </View>
      <ScrollView key={tabIndex} style={styles.table} contentContainerStyle={styles.sections}>
        {tab?.sections.map((section) => (
          <SoundGrid
            key={section.id}
            section={section}
            language={targetLang}
            selectedUnit={selectedUnit}
            onSelectUnit={selectUnit}
          />
        ))}
        {tab?.note && (
          <Notice
            tone="primary"
            icon="information-circle"
            message={t(`pronunciation.notes.${tab.note}`)}
          />
        )}
      </ScrollView>
      {selectedUnit && (
        <SoundPanel
          unit={selectedUnit}
          language={targetLang}
          speakText={speakText}
          stopPlayback={stopPlayback}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
  table: { flex: 1 },
  sections: {
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
