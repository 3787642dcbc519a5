import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { MarkedSentence } from '@/components/MarkedSentence';
import { SectionLabel } from '@/components/SectionLabel';
import { Separator } from '@/components/Separator';
import { Sheet } from '@/components/Sheet';
import { useSentencePlayback } from '@/features/audio/useSentencePlayback';
import { getSpanKind, type Span } from '@/features/bank/saveItem';
import { useDirection } from '@/features/directions/activeDirection';
import { useAppNavigation } from '@/navigation/routes';
import { createSurface } from '@/text/ranges';
import { spacing } from '@/theme/metrics';

import { EntryChips } from './EntryChips';
import { getSpokenText } from './entryFields';
import { EntryHeading } from './EntryHeading';
import { EntrySources } from './EntrySources';
import { createPhraseSpan, getSurroundingText } from './lookup';
import { MissingEntry } from './MissingEntry';
import { PhraseOffer } from './PhraseOffer';
import { SaveAction } from './SaveAction';
import { SenseList } from './SenseList';
import { useCardSubject } from './useCardSubject';
import { useDictionaryLookup } from './useDictionaryLookup';

interface DictionaryCardProps {
  span: Span;
  onClose: () => void;
}

/** A Sheet with the entry of `span`: open while rendered. */
export function DictionaryCard(props: DictionaryCardProps) {
  // The key discards the chosen entry, sense and phrase of the previous span.
  return <SpanCard key={JSON.stringify(props.span)} {...props} />;
}

function SpanCard({ span, onClose }: DictionaryCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { targetLang } = useDirection();
  const { speakText } = useSentencePlayback();
  const [isPhraseOpen, setIsPhraseOpen] = useState(false);

  const lookup = useDictionaryLookup({
    surface: createSurface(span.sentence, span.ranges),
    kind: getSpanKind(span, targetLang),
    ...getSurroundingText(span),
  });
  const { phrase } = lookup;
  const tappedSubject = useCardSubject(span, lookup.entries);
  const phraseSubject = useCardSubject(
    phrase ? createPhraseSpan(span, phrase) : span,
    phrase ? [phrase.entry] : [],
  );
  const subject = isPhraseOpen ? phraseSubject : tappedSubject;
  const { surface, entry, savedState } = subject;
  const headword = entry?.headword ?? surface;

  function openItem(itemId: string) {
    onClose();
    navigation.navigate('WordDetail', { itemId });
  }

  return (
    <Sheet
      title={t('dictionary.cardTitle', { surface })}
      isTitleHidden
      onClose={onClose}
      footer={
        <SaveAction
          savedState={savedState}
          isSaving={subject.isSaving}
          onSave={subject.saveToBank}
          onOpenItem={openItem}
        />
      }
    >
      <EntryHeading
        surface={surface}
        entry={entry}
        formLabel={t('dictionary.tappedForm', { surface })}
        leading={
          isPhraseOpen && (
            <IconButton
              icon="chevron-back"
              label={t('dictionary.backToWord', { surface: tappedSubject.surface })}
              onPress={() => setIsPhraseOpen(false)}
            />
          )
        }
        trailing={
          <IconButton
            icon="volume-high"
            variant="tinted"
            label={t('dictionary.listenTo', { text: headword })}
            onPress={() => void speakText(getSpokenText(surface, entry, targetLang))}
          />
        }
      />
      {phrase && !isPhraseOpen && (
        <PhraseOffer
          surface={phraseSubject.surface}
          entry={phrase.entry}
          onPress={() => setIsPhraseOpen(true)}
        />
      )}
      {entry ? (
        <>
          <EntryChips
            entries={subject.entries}
            selectedEntry={entry}
            onSelectIndex={subject.selectEntryIndex}
          />
          <SenseList
            entry={entry}
            meaning={subject.meaning}
            onSelectMeaning={subject.selectMeaning}
          />
        </>
      ) : (
        <MissingEntry
          lookup={lookup}
          surface={surface}
          sentence={span.sentence}
          isSaved={savedState !== null}
          onAiMeaning={subject.applyAiMeaning}
          onCloseSheet={onClose}
        />
      )}
      <Separator />
      <View style={styles.material}>
        <SectionLabel label={t('dictionary.inYourMaterial')} />
        <MarkedSentence
          sentence={span.sentence}
          ranges={subject.span.ranges}
          variant="body"
          language={targetLang}
        />
      </View>
      {entry && <EntrySources entry={entry} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ material: { gap: spacing.xs } });
