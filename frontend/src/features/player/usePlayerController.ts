import { useEffect, useMemo, useState } from 'react';

import { showToast } from '@/components/Toast';
import { speakAloud } from '@/features/audio/speakAloud';
import { useExclusiveAudio } from '@/features/audio/useExclusiveAudio';
import { useDirection } from '@/features/directions/activeDirection';
import { describeError } from '@/i18n/describeError';
import { reportError } from '@/services/crashReporting';
import { useServices } from '@/services/services';

import { clampNumber } from './playbackRules';
import { createPlayerController, type PlayerController } from './playerController';
import { createPlayerStore, type PlayerStore } from './playerState';
import type { PlayerContent } from './usePlayerContent';
import type { SegmentPages } from './useSegmentPages';

function createInitialStore(
  content: PlayerContent,
  requestedIndex: number | undefined,
): PlayerStore {
  const { material, mediaUri, isTimed, preferences } = content;
  const mediaMode = isTimed ? 'timed' : 'untimed';
  const isPositionFromLine = requestedIndex !== undefined && isTimed;
  return createPlayerStore({
    mode: mediaUri ? mediaMode : 'speech',
    segmentCount: material.segmentCount,
    segmentIndex: clampNumber(
      requestedIndex ?? material.lastSegmentIndex,
      0,
      material.segmentCount - 1,
    ),
    positionMs: isPositionFromLine ? 0 : material.lastPositionMs,
    durationMs: material.durationMs ?? 0,
    subtitleOffsetMs: material.subtitleOffsetMs,
    rate: preferences.rate,
  });
}

function handlePlaybackError(error: unknown): void {
  reportError(error);
  showToast(describeError(error), 'danger');
}

export function usePlayerController(
  content: PlayerContent,
  pages: SegmentPages,
  requestedIndex: number | undefined,
): PlayerController {
  const { speech } = useServices();
  const { targetLang: language } = useDirection();
  const exclusiveAudio = useExclusiveAudio();
  const [store] = useState(() => createInitialStore(content, requestedIndex));

  const controller = useMemo(
    () =>
      createPlayerController({
        ...exclusiveAudio,
        store,
        onError: handlePlaybackError,
        async speakLine(segmentIndex, rate, signal) {
          const segment = await pages.findSegment(segmentIndex);
          return segment
            ? speakAloud(speech, { text: segment.text, language, rate, signal })
            : 'unavailable';
        },
      }),
    [exclusiveAudio, store, pages, speech, language],
  );

  const { rate, pausesAfterLine } = content.preferences;
  const { subtitleOffsetMs } = content.material;
  useEffect(
    () => controller.applySettings({ rate, pausesAfterLine, subtitleOffsetMs }),
    [controller, rate, pausesAfterLine, subtitleOffsetMs],
  );

  return controller;
}
