import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { TextField } from '@/components/TextField';
import { useDirection } from '@/features/directions/activeDirection';

import { describeRefusal } from './describeImportError';
import { type FormFrame, MaterialForm } from './MaterialForm';
import { createTextSegments, MAX_TEXT_LENGTH, suggestTextTitle } from './materialRules';
import { TitleField, useTitle } from './TitleField';
import { useMaterialImport } from './useMaterialImport';

/** Leaves the whole field visible above the keyboard and the Save button. */
const FIELD_HEIGHT_FRACTION = 0.32;

export function TextForm(frame: FormFrame) {
  const { t } = useTranslation();
  const { targetLang } = useDirection();
  const { height } = useWindowDimensions();
  const [text, setText] = useState('');
  const suggestion = suggestTextTitle(text, targetLang);
  const { title, isEdited, fieldProps } = useTitle(suggestion);
  const hasText = suggestion !== '';
  const isTooLong = text.length > MAX_TEXT_LENGTH;
  const materialImport = useMaterialImport(hasText || isEdited);

  function saveText() {
    materialImport.mutate({ type: 'text', title, segments: createTextSegments(text, targetLang) });
  }

  return (
    <MaterialForm
      {...frame}
      isComplete={hasText && !isTooLong}
      isSaving={materialImport.isPending}
      onSave={saveText}
    >
      <TextField
        label={t('materials.types.text')}
        placeholder={t('materials.form.textPlaceholder')}
        multiline
        // The keyboard's dictionary is rarely that of the language being studied.
        autoCorrect={false}
        // Uncontrolled, so that a whole book is not sent back to the native field at every keystroke.
        onChangeText={setText}
        error={isTooLong ? describeRefusal('textTooLong') : undefined}
        inputStyle={{ height: height * FIELD_HEIGHT_FRACTION }}
      />
      <TitleField {...fieldProps} />
    </MaterialForm>
  );
}
