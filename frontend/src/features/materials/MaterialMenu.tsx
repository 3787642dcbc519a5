import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components/Confirmation';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { MenuAction } from '@/components/MenuSheet';
import { Sheet } from '@/components/Sheet';
import { TextEditSheet } from '@/components/TextEditSheet';
import { useDatabaseMutation } from '@/database/queries';
import type { Material } from '@/database/schema/materials';
import { useRepository } from '@/features/directions/activeDirection';
import { MEDIA_TYPES } from '@/features/storage/storageRepository';
import { useMediaRemoval } from '@/features/storage/useMediaRemoval';

import { ActionRow } from './ActionRow';
import { createMaterialRepository } from './materialRepository';
import { MAX_TITLE_LENGTH } from './materialRules';
import { useMediaAttachment, useSubtitleAttachment } from './useAttachments';

interface MaterialMenuProps {
  material: Material;
  extraActions?: MenuAction[];
  onClose: () => void;
  onDeleted?: () => void;
}

/** A menu sheet, open while rendered: `extraActions`, attach subtitles or media, rename, delete. */
export function MaterialMenu({
  material,
  extraActions = [],
  onClose,
  onDeleted,
}: MaterialMenuProps) {
  const { t } = useTranslation();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const repository = useRepository(createMaterialRepository);
  const removeMedia = useMediaRemoval();
  const subtitleAttachment = useSubtitleAttachment(material, onClose);
  const mediaAttachment = useMediaAttachment(material, onClose);
  const renaming = useDatabaseMutation(
    (title: string) => repository.renameMaterial(material.id, title),
    { onSuccess: () => onClose() },
  );
  const deletion = useDatabaseMutation(
    () => removeMedia({ materialId: material.id }, () => repository.deleteMaterial(material.id)),
    { onSuccess: () => onDeleted?.() },
  );

  async function confirmDeletion() {
    setStep('delete');
    const isConfirmed = await requestConfirmation({
      title: t('materials.deleteTitle', { title: material.title }),
      message: MEDIA_TYPES.includes(material.type)
        ? t('materials.deleteMediaMessage')
        : t('materials.deleteMessage'),
      confirmLabel: t('materials.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
    onClose();
  }

  function runExtraAction(action: MenuAction) {
    onClose();
    action.onPress();
  }

  if (step === 'delete') return null;
  if (step === 'rename') {
    return (
      <TextEditSheet
        title={t('materials.rename')}
        label={t('materials.form.title')}
        initialText={material.title}
        maxLength={MAX_TITLE_LENGTH}
        isRequired
        isSaving={renaming.isPending}
        onSave={renaming.mutate}
        onClose={onClose}
      />
    );
  }

  const acceptsSubtitles = material.type !== 'text' && material.type !== 'image';
  return (
    <Sheet title={material.title} onClose={onClose}>
      <ListGroup isPlain>
        {extraActions.map((action) => (
          <ListRow key={action.title} {...action} onPress={() => runExtraAction(action)} />
        ))}
        {material.type === 'subtitle' && (
          <ActionRow
            title={t('materials.attach.addMedia')}
            icon="videocam"
            tone="violet"
            isBusy={mediaAttachment.isBusy}
            errorMessage={mediaAttachment.errorMessage}
            onPress={mediaAttachment.startPick}
          />
        )}
        {acceptsSubtitles && (
          <ActionRow
            title={
              material.segmentCount === 0
                ? t('materials.attach.addSubtitles')
                : t('materials.attach.replaceSubtitles')
            }
            icon="chatbox-ellipses"
            tone="warning"
            isBusy={subtitleAttachment.isBusy}
            errorMessage={subtitleAttachment.errorMessage}
            onPress={subtitleAttachment.startPick}
          />
        )}
        <ListRow title={t('materials.rename')} icon="create" onPress={() => setStep('rename')} />
        <ListRow
          title={t('materials.delete')}
          icon="trash"
          tone="danger"
          onPress={() => void confirmDeletion()}
        />
      </ListGroup>
    </Sheet>
  );
}
