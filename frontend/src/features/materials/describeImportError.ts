import { MAX_MEDIA_BYTES } from '@phrasefinch/contract/limits';
import i18next from 'i18next';

import { describeError } from '@/i18n/describeError';
import { formatBytes, formatNumber } from '@/i18n/format';
import { MAX_SUBTITLE_BYTES } from '@/text/subtitles/readSubtitleFile';

import { MediaTooLargeError } from './importMaterial';
import { MAX_TEXT_LENGTH } from './materialRules';
import type { Refusal } from './pickFiles';

export function describeRefusal(refusal: Refusal | 'textTooLong'): string {
  switch (refusal) {
    case 'textTooLong':
      return i18next.t('materials.refusals.textTooLong', { limit: formatNumber(MAX_TEXT_LENGTH) });
    case 'subtitlesTooLarge':
      return i18next.t('materials.refusals.subtitlesTooLarge', {
        limit: formatBytes(MAX_SUBTITLE_BYTES),
      });
    case 'mediaTooLarge':
      return i18next.t('materials.refusals.mediaTooLarge', { limit: formatBytes(MAX_MEDIA_BYTES) });
    case 'noTimedLines':
    case 'unplayable':
      return i18next.t(`materials.refusals.${refusal}`);
  }
}

export function describeImportError(error: unknown): string {
  return error instanceof MediaTooLargeError
    ? describeRefusal('mediaTooLarge')
    : describeError(error);
}
