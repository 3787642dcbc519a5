import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { TextEditSheet } from '@/components/TextEditSheet';
import { showToast } from '@/components/Toast';
import { useDatabaseMutation } from '@/database/queries';
import type { Material } from '@/database/schema/materials';
import { useDirection, useRepository } from '@/features/directions/activeDirection';
import { GUTTER, spacing } from '@/theme/metrics';

import { ActionRow } from './ActionRow';
import { describeRefusal } from './describeImportError';
import { createMaterialRepository } from './materialRepository';
import { createTranscriptSegments, MAX_TEXT_LENGTH } from './materialRules';
import { TranscribeRow } from './TranscribeRow';
import { useSubtitleAttachment } from './useAttachments';

/** The player's content for media without lines: add subtitles, paste a transcript, or transcribe. */
export function TranscriptPrompt({ material }: { material: Material }) {
  const { t } = useTranslation();
  const [isPasting, setIsPasting] = useState(false);
  const subtitleAttachment = useSubtitleAttachment(material);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View>
        <AppText role="heading" variant="heading">
          {t('materials.transcript.title')}
        </AppText>
        <AppText color="textSecondary">{t('materials.transcript.message')}</AppText>
      </View>
      <ListGroup isPlain>
        <ActionRow
          title={t('materials.attach.addSubtitles')}
          icon="chatbox-ellipses"
          tone="warning"
          isBusy={subtitleAttachment.isBusy}
          errorMessage={subtitleAttachment.errorMessage}
          onPress={subtitleAttachment.startPick}
        />
        <ListRow
          title={t('materials.transcript.paste')}
          icon="clipboard"
          onPress={() => setIsPasting(true)}
        />
        <TranscribeRow material={material} />
      </ListGroup>
      {isPasting && (
        <TranscriptSheet materialId={material.id} onClose={() => setIsPasting(false)} />
      )}
    </ScrollView>
  );
}

function TranscriptSheet({ materialId, onClose }: { materialId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { targetLang } = useDirection();
  const repository = useRepository(createMaterialRepository);
  const saving = useDatabaseMutation(
    (text: string) =>
      repository.replaceSegments(materialId, createTranscriptSegments(text, targetLang)),
    { onSuccess: () => onClose() },
  );

  function saveTranscript(text: string) {
    if (text.length > MAX_TEXT_LENGTH) showToast(describeRefusal('textTooLong'), 'danger');
    else saving.mutate(text);
  }

  return (
    <TextEditSheet
      title={t('materials.transcript.paste')}
      label={t('materials.transcript.label')}
      placeholder={t('materials.transcript.placeholder')}
      initialText=""
      // Above the limit, so that a longer text is refused by name instead of silently cut.
      maxLength={2 * MAX_TEXT_LENGTH}
      isMultiline
      isRequired
      isSaving={saving.isPending}
      onSave={saveTranscript}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingVertical: spacing.md },
});
