import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { requestConfirmation } from '@/components/Confirmation';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { MaterialType } from '@/database/schema/materials';
import { ImageForm } from '@/features/images/ImageForm';
import type { ScreenProps } from '@/navigation/routes';

import { FileForm } from './FileForm';
import type { FormFrame } from './MaterialForm';
import { TextForm } from './TextForm';
import { TypePicker } from './TypePicker';
import { createDiscardConfirmation, UnsavedInputContext } from './unsavedInput';
import { useMaterialQuota } from './useMaterials';

export function AddMaterialScreen({ route }: ScreenProps<'AddMaterial'>) {
  const { t } = useTranslation();
  const quota = useMaterialQuota();
  const [type, setType] = useState<MaterialType>(route.params?.type ?? 'text');
  const [hasInput, setHasInput] = useState(false);

  async function changeType(newType: MaterialType) {
    if (newType === type) return;
    if (!hasInput || (await requestConfirmation(createDiscardConfirmation()))) setType(newType);
  }

  const frame: FormFrame = {
    header: <ScreenHeader title={t('materials.add')} leading="close" />,
    typePicker: (
      <>
        <TypePicker value={type} onChange={(newType) => void changeType(newType)} />
        {quota && quota.usedCount > 0 && (
          <AppText variant="secondary" color="textSecondary">
            {t('materials.quota', quota)}
          </AppText>
        )}
      </>
    ),
  };
  return (
    <UnsavedInputContext value={setHasInput}>
      {type === 'text' && <TextForm {...frame} />}
      {type === 'image' && <ImageForm {...frame} />}
      {type !== 'text' && type !== 'image' && <FileForm key={type} type={type} {...frame} />}
    </UnsavedInputContext>
  );
}
