import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';

import { type FormFrame, MaterialForm } from './MaterialForm';
import { suggestFileTitle } from './materialRules';
import { MediaField } from './MediaField';
import type { PickedMedia, PickedSubtitles } from './pickFiles';
import { SubtitleField } from './SubtitleField';
import { TitleField, useTitle } from './TitleField';
import { useMaterialImport } from './useMaterialImport';

interface FileFormProps extends FormFrame {
  type: 'subtitle' | 'audio' | 'video';
}

/** Add Material for a subtitle file, or for audio or video with optional subtitles. */
export function FileForm({ type, ...frame }: FileFormProps) {
  const { t } = useTranslation();
  const [media, setMedia] = useState<PickedMedia | null>(null);
  const [subtitles, setSubtitles] = useState<PickedSubtitles | null>(null);
  const hasMedia = type !== 'subtitle';
  const mainFile = hasMedia ? media : subtitles;
  const { title, isEdited, fieldProps } = useTitle(mainFile ? suggestFileTitle(mainFile.name) : '');
  const materialImport = useMaterialImport(media !== null || subtitles !== null || isEdited);

  function saveFiles() {
    materialImport.mutate({
      type: media?.type ?? 'subtitle',
      title,
      segments: subtitles?.cues ?? [],
      source: media ?? undefined,
    });
  }

  return (
    <MaterialForm
      {...frame}
      isComplete={mainFile !== null}
      isSaving={materialImport.isPending}
      onSave={saveFiles}
    >
      {hasMedia && <MediaField type={type} media={media} onChange={setMedia} />}
      <SubtitleField subtitles={subtitles} isOptional={hasMedia} onChange={setSubtitles} />
      <TitleField {...fieldProps} />
      <AppText variant="secondary" color="textSecondary">
        {t(hasMedia ? 'materials.form.uploadNote' : 'materials.form.speechNote')}
      </AppText>
    </MaterialForm>
  );
}
