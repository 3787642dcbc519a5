import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockButton } from '@/components/BlockButton';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import { MaterialMenu } from '@/features/materials/MaterialMenu';
import type { ScreenProps } from '@/navigation/routes';

import { PlaybackOptionsSheet } from './PlaybackOptionsSheet';
import { PlayerBody } from './PlayerBody';
import { usePlayerContent } from './usePlayerContent';

export function PlayerScreen({ route, navigation }: ScreenProps<'Player'>) {
  const { materialId, segmentIndex } = route.params;
  const { t } = useTranslation();
  const query = usePlayerContent(materialId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const [failedMediaUri, setFailedMediaUri] = useState<string | null>(null);

  // Speech reads the lines of a file that cannot be played.
  const hasMediaFailed = failedMediaUri !== null && query.data?.mediaUri === failedMediaUri;
  const content = query.data && hasMediaFailed ? { ...query.data, mediaUri: null } : query.data;

  const menuButton = content && (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('common.options')}
      onPress={() => setIsMenuOpen(true)}
    />
  );
  return (
    <Screen
      surface="card"
      header={<ScreenHeader title={content?.material.title} trailing={menuButton} />}
    >
      <QueryView query={query}>
        {() =>
          content ? (
            <PlayerBody
              key={[
                content.firstSegmentId,
                content.material.segmentCount,
                content.mediaUri,
                segmentIndex,
              ].join()}
              content={content}
              requestedIndex={segmentIndex}
              hasMediaFailed={hasMediaFailed}
              onMediaFailure={() => setFailedMediaUri(content.mediaUri)}
              onOpenOptions={() => setAreOptionsOpen(true)}
            />
          ) : (
            <StateView icon="trash" title={t('player.deleted')} message={t('player.deletedHint')}>
              <BlockButton label={t('common.back')} onPress={navigation.goBack} />
            </StateView>
          )
        }
      </QueryView>
      {content && isMenuOpen && (
        <MaterialMenu
          material={content.material}
          extraActions={[
            { title: t('player.options'), icon: 'options', onPress: () => setAreOptionsOpen(true) },
          ]}
          onClose={() => setIsMenuOpen(false)}
          onDeleted={navigation.goBack}
        />
      )}
      {content && areOptionsOpen && (
        <PlaybackOptionsSheet content={content} onClose={() => setAreOptionsOpen(false)} />
      )}
    </Screen>
  );
}
