import { LANGUAGES } from '@phrasefinch/contract/languages';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { RadioTile } from '@/components/RadioTile';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { LANGUAGE_LABELS } from '@/i18n/languageLabels';
import { useServices } from '@/services/services';

import {
  getPhoneLanguage,
  type LanguageChoice,
  saveAppLanguage,
  useLanguageChoiceStore,
} from './appLanguage';

export function AppLanguageScreen() {
  const { t } = useTranslation();
  const { secureStore } = useServices();
  const currentChoice = useLanguageChoiceStore((state) => state.choice);
  const { mutate: saveChoice } = useMutation({
    mutationFn: (choice: LanguageChoice) => saveAppLanguage(secureStore, choice),
  });
  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.appLanguage')} />}>
      <RadioTile
        title={t('settings.phoneLanguage')}
        subtitle={LANGUAGE_LABELS[getPhoneLanguage()].endonym}
        isSelected={currentChoice === 'phone'}
        onPress={() => saveChoice('phone')}
      />
      {LANGUAGES.map((language) => (
        <RadioTile
          key={language}
          title={LANGUAGE_LABELS[language].endonym}
          isSelected={currentChoice === language}
          onPress={() => saveChoice(language)}
        />
      ))}
    </ScrollScreen>
  );
}
