import { MAX_TRANSCRIPTION_MINUTES } from '@phrasefinch/contract/ai';
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/apiError';
import { useIsOnline } from '@/api/connectivity';
import type { Material } from '@/database/schema/materials';
import { useAiUsage } from '@/features/aiThreads/useAiUsage';
import { describeTransferError, useMediaState } from '@/features/storage/mediaState';
import { MINUTE_MS } from '@/i18n/calendarDays';
import { formatDate } from '@/i18n/format';

import { ActionRow } from './ActionRow';
import { useTranscription } from './useTranscription';

const MAX_TRANSCRIPTION_MS = MAX_TRANSCRIPTION_MINUTES * MINUTE_MS;

function describeTranscriptionError(error: Error): string {
  if (hasErrorCode(error, 'aiLimitReached') && error.resetAt) {
    const time = formatDate(new Date(error.resetAt), 'time');
    return i18next.t('materials.transcript.limitReached', { time });
  }
  if (hasErrorCode(error, 'payloadTooLarge'))
    return i18next.t('materials.transcript.tooLong', { minutes: MAX_TRANSCRIPTION_MINUTES });
  if (hasErrorCode(error, 'unsupportedMediaType'))
    return i18next.t('materials.transcript.unsupported');
  return describeTransferError(error);
}

/** Returns why the material cannot be transcribed now, or null if it can. */
function useUnavailableReason(material: Material): string | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const aiStatus = useAiUsage().data;
  const mediaState = useMediaState(material, material.localUri !== null);

  if (aiStatus?.isTranscriptionConfigured === false) return t('materials.transcript.notConfigured');
  if ((material.durationMs ?? 0) > MAX_TRANSCRIPTION_MS)
    return t('materials.transcript.tooLong', { minutes: MAX_TRANSCRIPTION_MINUTES });
  if (!isOnline) return t('errors.offline');
  if (material.remoteKey !== null) return null;
  return mediaState.status === 'running'
    ? t('materials.transcript.waitingForUpload')
    : t('materials.transcript.needsUpload');
}

export function TranscribeRow({ material }: { material: Material }) {
  const { t } = useTranslation();
  const { startTranscription, isRunning, hasNoSpeech, error } = useTranscription(material);
  const unavailableReason = useUnavailableReason(material);

  function getErrorMessage(): string | null {
    if (unavailableReason !== null) return null;
    if (error) return describeTranscriptionError(error);
    return hasNoSpeech ? t('materials.transcript.noSpeech') : null;
  }

  return (
    <ActionRow
      title={t('materials.transcript.transcribe')}
      subtitle={
        isRunning
          ? t('materials.transcript.transcribing')
          : (unavailableReason ?? t('materials.transcript.transcribeHint'))
      }
      icon="sparkles"
      tone={unavailableReason === null ? 'violet' : 'neutral'}
      isBusy={isRunning}
      errorMessage={getErrorMessage()}
      onPress={unavailableReason === null ? startTranscription : undefined}
    />
  );
}
