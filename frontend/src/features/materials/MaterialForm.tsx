import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockButton } from '@/components/BlockButton';
import { ScrollScreen } from '@/components/Screen';

/** What Add Material hands to the form of each type. */
export interface FormFrame {
  header: ReactNode;
  typePicker: ReactNode;
}

interface MaterialFormProps extends FormFrame {
  isComplete: boolean;
  isSaving: boolean;
  onSave: () => void;
  children: ReactNode;
}

export function MaterialForm({
  header,
  typePicker,
  isComplete,
  isSaving,
  onSave,
  children,
}: MaterialFormProps) {
  const { t } = useTranslation();
  const saveButton = (
    <BlockButton
      label={t('materials.form.save')}
      isDisabled={!isComplete}
      isLoading={isSaving}
      onPress={onSave}
    />
  );
  return (
    <ScrollScreen header={header} footer={saveButton}>
      {typePicker}
      {children}
    </ScrollScreen>
  );
}
