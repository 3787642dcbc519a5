import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BlockButton } from '@/components/BlockButton';
import { Notice } from '@/components/Notice';
import { StateView } from '@/components/StateView';
import type { Material, Segment } from '@/database/schema/materials';
import type { Span } from '@/features/bank/saveItem';
import { TranscriptPrompt } from '@/features/materials/TranscriptPrompt';
import { useSpanSaving } from '@/features/saving/useSpanSaving';
import { MediaNotice } from '@/features/storage/MediaNotice';
import { useAppNavigation } from '@/navigation/routes';
import { GUTTER, spacing } from '@/theme/metrics';

import { LineList } from './LineList';
import { ImagePane, VideoPane } from './MediaPane';
import { PlayerControls } from './PlayerControls';
import { ScreenWakeLock } from './ScreenWakeLock';
import { ShadowPanel } from './ShadowPanel';
import { hasVideo, useMediaFile } from './useMediaFile';
import type { PlayerContent } from './usePlayerContent';
import { usePlayerController } from './usePlayerController';
import { useResumePosition } from './useResumePosition';
import { useSegmentPages } from './useSegmentPages';
import { useUpdatePlayerPreferences } from './useUpdatePlayerPreferences';

interface PlayerBodyProps {
  content: PlayerContent;
  requestedIndex: number | undefined;
  hasMediaFailed: boolean;
  onMediaFailure: () => void;
  onOpenOptions: () => void;
}

/** Plays one set of lines and one file. Change its `key` when either is replaced. */
export function PlayerBody({
  content,
  requestedIndex,
  hasMediaFailed,
  onMediaFailure,
  onOpenOptions,
}: PlayerBodyProps) {
  const { material, mediaUri, imageUri, preferences } = content;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pages = useSegmentPages(content);
  const controller = usePlayerController(content, pages, requestedIndex);
  useMediaFile(controller, content, onMediaFailure);
  useResumePosition(controller.store, material.id);
  const isShadowing = useStore(controller.store, (state) => state.isShadowing);
  const { saveSpan, openAdjust, confirmationPanel, sheets } = useSpanSaving();
  const updatePreferences = useUpdatePlayerPreferences();
  const hasLines = material.segmentCount > 0;
  const { isSavingHintDismissed } = preferences;

  const handleOpenSentence = useCallback(
    (segment: Segment) => {
      controller.pauseAtLine(segment.index);
      navigation.navigate('SentenceDetail', { segmentId: segment.id });
    },
    [controller, navigation],
  );

  const handleSelectSpan = useCallback(
    (span: Span) => {
      saveSpan(span);
      if (!isSavingHintDismissed) updatePreferences({ isSavingHintDismissed: true });
    },
    [saveSpan, isSavingHintDismissed, updatePreferences],
  );

  return (
    <>
      {hasVideo(content) && <VideoPane controller={controller} />}
      {imageUri !== null && <ImagePane uri={imageUri} />}
      {hasMediaFailed && (
        <View style={styles.notice}>
          <Notice tone="danger" message={t('player.mediaFailed')} />
        </View>
      )}
      <View style={styles.fill}>
        {hasLines ? (
          <LineList
            controller={controller}
            pages={pages}
            showsTranslations={preferences.showsTranslations}
            onOpenSentence={handleOpenSentence}
            onSelectSpan={handleSelectSpan}
            onRequestAdjust={openAdjust}
          />
        ) : (
          <MissingLinesPrompt material={material} />
        )}
      </View>
      {/* Above the list, the end of an upload would move the words under a selecting finger. */}
      <MediaNotice material={material} />
      {hasLines && !isSavingHintDismissed && !isShadowing && (
        <View style={styles.notice}>
          <Notice
            tone="primary"
            icon="hand-left"
            message={t('player.savingHint')}
            action={{
              label: t('player.dismissHint'),
              onPress: () => updatePreferences({ isSavingHintDismissed: true }),
            }}
          />
        </View>
      )}
      {/* Hidden and not unmounted, so that saving a word keeps the shadow recording. */}
      <View style={Boolean(confirmationPanel) && styles.hidden}>
        {isShadowing && <ShadowPanel controller={controller} />}
      </View>
      {!isShadowing && !confirmationPanel && (hasLines || mediaUri !== null) && (
        <PlayerControls controller={controller} onOpenOptions={onOpenOptions} />
      )}
      {confirmationPanel}
      {sheets}
      <ScreenWakeLock store={controller.store} />
    </>
  );
}

function MissingLinesPrompt({ material }: { material: Material }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (material.type !== 'image') return <TranscriptPrompt material={material} />;
  return (
    <StateView
      icon="scan"
      tone="primary"
      title={t('player.noImageText')}
      message={t('player.noImageTextHint')}
    >
      <BlockButton
        label={t('player.findWords')}
        onPress={() => navigation.navigate('ImageWords', { materialId: material.id })}
      />
    </StateView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  notice: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
});
