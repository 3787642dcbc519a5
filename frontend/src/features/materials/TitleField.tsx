import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/TextField';

import { MAX_TITLE_LENGTH } from './materialRules';

interface TitleFieldProps {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
}

/** Follows `suggestion` until the learner edits the field. An emptied field saves the suggestion. */
export function useTitle(suggestion: string) {
  const [editedTitle, setEditedTitle] = useState<string | null>(null);
  const fieldProps: TitleFieldProps = {
    value: editedTitle ?? suggestion,
    placeholder: suggestion,
    onChangeText: setEditedTitle,
  };
  return {
    title: fieldProps.value.trim() || suggestion,
    isEdited: Boolean(editedTitle?.trim()),
    fieldProps,
  };
}

export function TitleField({ placeholder, ...inputProps }: TitleFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('materials.form.title')}
      placeholder={placeholder || t('materials.form.titlePlaceholder')}
      maxLength={MAX_TITLE_LENGTH}
      returnKeyType="done"
      {...inputProps}
    />
  );
}
