import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { MediaNotice } from '@/features/storage/MediaNotice';
import type { ScreenProps } from '@/navigation/routes';

import { ExtractionProblem } from './ExtractionProblem';
import { PhotoPreview } from './PhotoPreview';
import { useImageExtraction, useImageMaterial } from './useImageExtraction';
import { WordConfirmation } from './WordConfirmation';

export function ImageWordsScreen({ route }: ScreenProps<'ImageWords'>) {
  const { materialId } = route.params;
  const materialQuery = useImageMaterial(materialId);
  const photoUri = materialQuery.data?.photoUri;
  if (photoUri) return <PhotoExtraction materialId={materialId} photoUri={photoUri} />;
  return (
    <WaitingScreen>
      <QueryView query={materialQuery} isCompact>
        {(data) => data && <MediaNotice material={data.material} />}
      </QueryView>
    </WaitingScreen>
  );
}

function PhotoExtraction({ materialId, photoUri }: { materialId: string; photoUri: string }) {
  const { t } = useTranslation();
  const { data: extraction, error, isFetching, refetch } = useImageExtraction(materialId, photoUri);
  if (extraction && extraction.sentences.length > 0) {
    return <WordConfirmation materialId={materialId} photoUri={photoUri} extraction={extraction} />;
  }
  return (
    <WaitingScreen>
      <PhotoPreview uri={photoUri} />
      {isFetching ? (
        <>
          <Notice tone="primary" icon="sparkles" message={t('images.reading')} />
          <Skeleton rowCount={3} rowHeight={44} />
        </>
      ) : (
        <ExtractionProblem error={error} onRetry={() => void refetch()} />
      )}
    </WaitingScreen>
  );
}

function WaitingScreen({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  return (
    <ScrollScreen surface="card" header={<ScreenHeader title={t('images.chooseWords')} />}>
      {children}
    </ScrollScreen>
  );
}
