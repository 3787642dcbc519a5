import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { Card } from '@/components/Card';
import { HeroCard } from '@/components/HeroCard';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { MarkedSentence } from '@/components/MarkedSentence';
import { QueryView } from '@/components/QueryView';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionLabel } from '@/components/SectionLabel';
import { StateView } from '@/components/StateView';
import { useDatabaseMutation, useDatabaseQuery } from '@/database/queries';
import { useDirection, useDirectionScope } from '@/features/directions/activeDirection';
import { formatDirection } from '@/features/directions/formatDirection';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/services';

import { exportToAnki, readAnkiPreview } from './ankiExport';
import type { AnkiNote } from './ankiFormat';

export function AnkiExportScreen({ navigation }: ScreenProps<'AnkiExport'>) {
  const { t } = useTranslation();
  const scope = useDirectionScope();
  const services = useServices();
  const previewQuery = useDatabaseQuery(['ankiPreview'], () => readAnkiPreview(scope));
  const ankiExport = useDatabaseMutation(() => exportToAnki(scope, services));
  const exportButton = (
    <BlockButton
      label={t('backup.anki.export')}
      icon="share-outline"
      isLoading={ankiExport.isPending}
      onPress={ankiExport.mutate}
    />
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('settings.ankiExport')} />}
      footer={previewQuery.data?.sampleNote && exportButton}
    >
      <QueryView query={previewQuery} isCompact>
        {({ sampleNote, noteCount }) =>
          sampleNote ? (
            <AnkiPreview sampleNote={sampleNote} noteCount={noteCount} />
          ) : (
            <StateView
              icon="bookmark"
              title={t('backup.anki.emptyTitle')}
              message={t('backup.anki.emptyMessage')}
              isCompact
            >
              <BlockButton
                label={t('ai.practice.goToMaterials')}
                onPress={() => navigation.popTo('Home', { screen: 'Materials' })}
              />
            </StateView>
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}

function AnkiPreview({
  sampleNote: { surface, meaning, context },
  noteCount,
}: {
  sampleNote: AnkiNote;
  noteCount: number;
}) {
  const { t } = useTranslation();
  const direction = useDirection();
  return (
    <>
      <HeroCard>
        <AppText variant="rowTitle" color="onHero">
          {formatDirection(direction)}
        </AppText>
        <AppText variant="display" color="onHero">
          {t('backup.anki.noteCount', { count: noteCount })}
        </AppText>
        <AppText variant="secondary" color="onHero">
          {t('backup.anki.columns')}
        </AppText>
      </HeroCard>
      <SectionLabel label={t('backup.anki.sample')} />
      <Card>
        <AppText variant="heading" language={direction.targetLang}>
          {surface}
        </AppText>
        {meaning ? (
          <AppText color="textSecondary" language={direction.baseLang}>
            {meaning}
          </AppText>
        ) : null}
        {context && <MarkedSentence {...context} language={direction.targetLang} />}
      </Card>
      <ListGroup label={t('backup.anki.steps')}>
        <ListRow
          icon="download"
          title={t('backup.anki.importStep')}
          subtitle={t('backup.anki.importHint')}
        />
        <ListRow
          icon="albums"
          tone="violet"
          title={t('backup.anki.fieldStep')}
          subtitle={t('backup.anki.fieldHint')}
        />
      </ListGroup>
    </>
  );
}
