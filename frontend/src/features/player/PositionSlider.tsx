import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { formatNumber, formatTimestamp } from '@/i18n/format';

import { SKIP_MS } from './playbackRules';
import type { PlayerController } from './playerController';
import { Slider } from './Slider';

const DISPLAY_RESOLUTION_MS = 250;

/** Scrubs through time for media, and through lines for speech. */
export function PositionSlider({ controller }: { controller: PlayerController }) {
  const isSpeech = useStore(controller.store, (state) => state.mode === 'speech');
  return isSpeech ? <LineSlider controller={controller} /> : <TimeSlider controller={controller} />;
}

function LineSlider({ controller }: { controller: PlayerController }) {
  const { t } = useTranslation();
  const segmentIndex = useStore(controller.store, (state) => state.segmentIndex);
  const segmentCount = useStore(controller.store, (state) => state.segmentCount);
  return (
    <Slider
      label={t('player.position')}
      value={segmentIndex}
      maximum={segmentCount - 1}
      step={1}
      marks={[]}
      formatValue={(index) => formatNumber(index + 1)}
      describeValue={(index) =>
        t('player.linePosition', { lineNumber: index + 1, lineCount: segmentCount })
      }
      onChange={controller.seekToLine}
    />
  );
}

function TimeSlider({ controller }: { controller: PlayerController }) {
  const { t } = useTranslation();
  const positionMs = useStore(
    controller.store,
    (state) => state.positionMs - (state.positionMs % DISPLAY_RESOLUTION_MS),
  );
  const durationMs = useStore(controller.store, (state) => state.durationMs);
  const loopMarks = useStore(controller.store, (state) => state.loopMarks);
  return (
    <Slider
      label={t('player.position')}
      value={positionMs}
      maximum={durationMs}
      step={SKIP_MS}
      marks={[loopMarks?.startMs, loopMarks?.endMs].filter((mark) => typeof mark === 'number')}
      formatValue={formatTimestamp}
      describeValue={(valueMs) =>
        t('player.timePosition', {
          time: formatTimestamp(valueMs),
          duration: formatTimestamp(durationMs),
        })
      }
      onChange={controller.seekToTime}
    />
  );
}
