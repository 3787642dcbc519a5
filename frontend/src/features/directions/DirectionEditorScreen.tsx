import type { Language, LanguagePair } from '@phrasefinch/contract/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen, ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getAppLanguage } from '@/i18n/i18n';
import { type ScreenProps, useAppNavigation } from '@/navigation/routes';

import { type DirectionSummary, isDirectionEmpty } from './directionRepository';
import { LanguageGrid } from './LanguageGrid';
import { useDirectionMutation, useDirections } from './useDirections';

export function DirectionEditorScreen({ route }: ScreenProps<'DirectionEditor'>) {
  const directionsQuery = useDirections();
  const directions = directionsQuery.data;
  if (!directions) {
    return (
      <Screen header={<ScreenHeader />} surface="card">
        <QueryView query={directionsQuery}>{() => null}</QueryView>
      </Screen>
    );
  }
  const editedDirection = directions.find(({ id }) => id === route.params?.directionId);
  return (
    <DirectionForm
      editedDirection={editedDirection}
      otherDirections={directions.filter((direction) => direction !== editedDirection)}
    />
  );
}

interface DirectionFormProps {
  editedDirection: DirectionSummary | undefined;
  otherDirections: DirectionSummary[];
}

function DirectionForm({ editedDirection, otherDirections }: DirectionFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [baseLang, setBaseLang] = useState(editedDirection?.baseLang ?? getAppLanguage());
  const [targetLang, setTargetLang] = useState(editedDirection?.targetLang ?? null);
  const creation = useDirectionMutation((repository, pair: LanguagePair) =>
    repository.createDirection(pair),
  );
  const update = useDirectionMutation(
    (repository, { id, ...pair }: LanguagePair & { id: string }) =>
      repository.updateDirection(id, pair),
    () => navigation.goBack(),
  );

  const isTargetLocked = editedDirection !== undefined && !isDirectionEmpty(editedDirection);
  const isDuplicate = otherDirections.some(
    (direction) => direction.baseLang === baseLang && direction.targetLang === targetLang,
  );

  function selectBaseLanguage(language: Language) {
    setBaseLang(language);
    if (language === targetLang) setTargetLang(null);
  }

  function saveDirection() {
    if (!targetLang) return;
    if (editedDirection) update.mutate({ id: editedDirection.id, baseLang, targetLang });
    else creation.mutate({ baseLang, targetLang });
  }

  function getSaveLabel(): string {
    if (!targetLang) return t('directions.chooseTarget');
    return editedDirection
      ? t('common.save')
      : t('directions.start', { language: t(`languages.${targetLang}`) });
  }

  const footer = (
    <>
      {isDuplicate ? (
        <Notice message={t('directions.duplicate')} />
      ) : (
        <AppText variant="secondary" color="textSecondary" isCentered>
          {t(isTargetLocked ? 'directions.targetLocked' : 'directions.separationNote')}
        </AppText>
      )}
      <BlockButton
        label={getSaveLabel()}
        isDisabled={!targetLang || isDuplicate}
        isLoading={creation.isPending || update.isPending}
        onPress={saveDirection}
      />
    </>
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title={t(editedDirection ? 'directions.edit' : 'directions.new')} />}
      footer={footer}
      surface="card"
    >
      <LanguageGrid
        title={t('directions.baseTitle')}
        value={baseLang}
        isDisabled={(language) => isTargetLocked && language === targetLang}
        onChange={selectBaseLanguage}
      />
      <LanguageGrid
        title={t('directions.targetTitle')}
        value={targetLang}
        isDisabled={(language) =>
          isTargetLocked ? language !== targetLang : language === baseLang
        }
        onChange={setTargetLang}
      />
    </ScrollScreen>
  );
}
