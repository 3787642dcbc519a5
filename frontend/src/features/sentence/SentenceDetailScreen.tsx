import { useTranslation } from 'react-i18next';

import { BlockButton } from '@/components/BlockButton';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import { useDatabaseQuery } from '@/database/queries';
import { useThreadQuery } from '@/features/aiThreads/useThread';
import { useSentencePlayback } from '@/features/audio/useSentencePlayback';
import { useRepository } from '@/features/directions/activeDirection';
import type { ScreenProps } from '@/navigation/routes';

import { createSentenceRepository, type SentenceDetail } from './sentenceRepository';
import { SentenceThread } from './SentenceThread';

export function SentenceDetailScreen({ route, navigation }: ScreenProps<'SentenceDetail'>) {
  const { t } = useTranslation();
  const { segmentId } = route.params;
  const repository = useRepository(createSentenceRepository);
  const sentenceQuery = useDatabaseQuery(['sentence', segmentId], () =>
    repository.findSentence(segmentId),
  );
  const threadQuery = useThreadQuery({ mode: 'sentence', segmentId });

  function renderSentence(detail: SentenceDetail | null) {
    if (!detail) {
      return (
        <StateView
          icon="document"
          title={t('sentence.missingTitle')}
          message={t('sentence.missingMessage')}
        >
          <BlockButton label={t('common.done')} onPress={() => navigation.goBack()} />
        </StateView>
      );
    }
    return (
      <QueryView query={threadQuery}>
        {(thread) => (
          <SentenceThread key={segmentId} detail={detail} messages={thread?.messages ?? []} />
        )}
      </QueryView>
    );
  }

  const playButton = sentenceQuery.data && <PlayButton detail={sentenceQuery.data} />;
  return (
    <Screen header={<ScreenHeader title={t('sentence.title')} trailing={playButton} />}>
      <QueryView query={sentenceQuery}>{renderSentence}</QueryView>
    </Screen>
  );
}

function PlayButton({ detail }: { detail: SentenceDetail }) {
  const { t } = useTranslation();
  const { isPlaying, playSentence, stopPlayback } = useSentencePlayback();
  if (isPlaying) {
    return (
      <IconButton
        icon="stop"
        variant="tinted"
        label={t('sentence.stopPlayback')}
        onPress={stopPlayback}
      />
    );
  }
  return (
    <IconButton
      icon="volume-high-outline"
      label={t('sentence.play')}
      onPress={() => void playSentence(detail)}
    />
  );
}
