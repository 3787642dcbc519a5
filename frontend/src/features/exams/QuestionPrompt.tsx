import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { MarkedSentence } from '@/components/MarkedSentence';
import { Pill, PillRow } from '@/components/Pill';
import { TextButton } from '@/components/TextButton';
import { useDoubleTapGuard } from '@/components/useDoubleTapGuard';
import type { Question } from '@/database/schema/exams';
import { useSentencePlayback } from '@/features/audio/useSentencePlayback';
import { useDirection } from '@/features/directions/activeDirection';
import { formatSpokenSurface } from '@/text/ranges';
import { spacing } from '@/theme/metrics';

import { findBlanks } from './questions/prompts';

interface QuestionPromptProps {
  question: Question;
  onSkip: () => void;
}

export function QuestionPrompt({ question, onSkip }: QuestionPromptProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.prompt}>
      <PillRow>
        <Pill tone="primary" label={t(`exams.types.${question.type}`)} />
      </PillRow>
      {question.type === 'meaning' && <MeaningPrompt question={question} />}
      {question.type === 'cloze' && <ClozePrompt question={question} />}
      {question.type === 'listening' && <ListeningPrompt question={question} onSkip={onSkip} />}
      {question.type === 'usage' && (
        <SurfacePrompt surface={question.prompt} instruction={t('exams.question.usage')} />
      )}
    </View>
  );
}

function SurfacePrompt({ surface, instruction }: { surface: string; instruction: string }) {
  return (
    <View style={styles.surface}>
      <AppText role="heading" variant="title" language={useDirection().targetLang}>
        {surface}
      </AppText>
      <AppText color="textSecondary">{instruction}</AppText>
    </View>
  );
}

function MeaningPrompt({ question: { prompt, sentence, ranges } }: { question: Question }) {
  const { t } = useTranslation();
  const { targetLang } = useDirection();
  return (
    <>
      <SurfacePrompt surface={prompt} instruction={t('exams.question.meaning')} />
      <MarkedSentence variant="reading" sentence={sentence} ranges={ranges} language={targetLang} />
    </>
  );
}

function BlankedSentence({ prompt, variant }: { prompt: string; variant: 'prompt' | 'reading' }) {
  const { targetLang } = useDirection();
  return (
    <MarkedSentence
      isBlanked
      variant={variant}
      sentence={prompt}
      ranges={findBlanks(prompt)}
      language={targetLang}
    />
  );
}

function ClozePrompt({ question: { prompt, hint } }: { question: Question }) {
  const { t } = useTranslation();
  return (
    <>
      <BlankedSentence variant="prompt" prompt={prompt} />
      <AppText color="textSecondary">
        {hint ? t('exams.question.hint', { meaning: hint }) : t('exams.question.cloze')}
      </AppText>
    </>
  );
}

function ListeningPrompt({ question, onSkip }: QuestionPromptProps) {
  const { t } = useTranslation();
  const { playSentence, speakText, stopPlayback, isPlaying } = useSentencePlayback();
  const isGuarded = useDoubleTapGuard();
  const isWordOnly = question.prompt === '';

  function playQuestion() {
    void (isWordOnly ? speakText(formatSpokenSurface(question.surface)) : playSentence(question));
  }

  const playOnArrival = useEffectEvent(playQuestion);
  useEffect(() => {
    playOnArrival();
    return stopPlayback;
  }, [stopPlayback]);

  return (
    <>
      <AppText role="heading" variant="tabTitle">
        {t(isWordOnly ? 'exams.question.listenWord' : 'exams.question.listenSentence')}
      </AppText>
      <View style={styles.audioActions}>
        <BlockButton
          label={t(isPlaying ? 'exams.question.playing' : 'exams.question.play')}
          icon={isPlaying ? 'volume-high' : 'play'}
          onPress={playQuestion}
          style={styles.playButton}
        />
        {question.answeredAt === null && (
          <TextButton
            label={t('exams.question.skip')}
            color="textSecondary"
            isDisabled={isGuarded}
            onPress={onSkip}
          />
        )}
      </View>
      {!isWordOnly && <BlankedSentence variant="reading" prompt={question.prompt} />}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.md },
  surface: { gap: spacing.xs },
  audioActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
  },
  playButton: { minWidth: 144 },
});
