import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BlockButton } from './BlockButton';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface TextEditSheetProps {
  title: string;
  label: string;
  initialText: string;
  maxLength: number;
  placeholder?: string;
  isMultiline?: boolean;
  isRequired?: boolean;
  isSaving: boolean;
  /** Receives the trimmed text. The parent closes the sheet once the save has succeeded. */
  onSave: (text: string) => void;
  onClose: () => void;
}

/** Edits one text value, such as a title or a note. */
export function TextEditSheet({
  title,
  label,
  initialText,
  maxLength,
  placeholder,
  isMultiline = false,
  isRequired = false,
  isSaving,
  onSave,
  onClose,
}: TextEditSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const trimmedText = text.trim();
  return (
    <Sheet title={title} isLocked={text !== initialText} onClose={onClose}>
      <TextField
        label={label}
        isLabelHidden
        isInSheet
        autoFocus
        multiline={isMultiline}
        maxLength={maxLength}
        placeholder={placeholder}
        value={text}
        onChangeText={setText}
        inputStyle={isMultiline && styles.multilineInput}
      />
      <ButtonRow>
        <BlockButton label={t('common.cancel')} variant="secondary" onPress={onClose} />
        <BlockButton
          label={t('common.save')}
          isDisabled={isRequired && trimmedText === ''}
          isLoading={isSaving}
          onPress={() => onSave(trimmedText)}
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({ multilineInput: { height: 112 } });
