import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/Screen';
import { StateView } from '@/components/StateView';
import type { FormFrame } from '@/features/materials/MaterialForm';
import { TitleField, useTitle } from '@/features/materials/TitleField';
import { useMaterialImport } from '@/features/materials/useMaterialImport';
import { formatDate } from '@/i18n/format';
import { useServices } from '@/services/services';

import { PhotoPreview } from './PhotoPreview';
import { usePhotoPick } from './usePhotoPick';

/** Add Material for a photo. It is stored before the AI reads it, so that no failure loses it. */
export function ImageForm({ header, typePicker }: FormFrame) {
  const { t } = useTranslation();
  const { getNow } = useServices();
  const { photoUri, pickPhoto, pendingSource, isCameraDenied, isError } = usePhotoPick();
  const { title, isEdited, fieldProps } = useTitle(
    t('images.defaultTitle', { date: formatDate(getNow(), 'dayAndMonth') }),
  );
  const materialImport = useMaterialImport(photoUri !== null || isEdited);

  function savePhoto(uri: string) {
    materialImport.mutate({
      type: 'image',
      title,
      segments: [],
      source: { uri, fileExtension: 'jpg', mimeType: 'image/jpeg' },
    });
  }

  const pickVariant = photoUri === null ? 'primary' : 'secondary';
  const pickButtons = (
    <ButtonRow>
      <BlockButton
        label={t('images.choosePhoto')}
        icon="images"
        variant="secondary"
        isLoading={pendingSource === 'library'}
        onPress={() => pickPhoto('library')}
      />
      <BlockButton
        label={t('images.takePhoto')}
        icon="camera"
        variant={pickVariant}
        isLoading={pendingSource === 'camera'}
        onPress={() => pickPhoto('camera')}
      />
    </ButtonRow>
  );
  const footer =
    photoUri === null ? (
      pickButtons
    ) : (
      <BlockButton
        label={t('images.findWords')}
        icon="sparkles"
        isLoading={materialImport.isPending}
        onPress={() => savePhoto(photoUri)}
      />
    );

  return (
    <ScrollScreen header={header} footer={footer}>
      {typePicker}
      {isError && <Notice tone="danger" message={t('images.unreadable')} />}
      {isCameraDenied && (
        <Notice
          icon="camera"
          message={t('images.cameraDenied')}
          action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      {photoUri === null ? (
        <Card>
          <StateView
            icon="camera"
            tone="success"
            title={t('images.introTitle')}
            message={t('images.introMessage')}
            isCompact
          />
        </Card>
      ) : (
        <>
          <PhotoPreview uri={photoUri} />
          {pickButtons}
          <TitleField {...fieldProps} />
          <AppText variant="secondary" color="textSecondary">
            {t('images.aiNote')}
          </AppText>
        </>
      )}
    </ScrollScreen>
  );
}
