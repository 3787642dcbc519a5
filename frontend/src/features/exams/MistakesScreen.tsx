import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { Icon } from '@/components/Icon';
import { Pill, PillRow } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Touchable } from '@/components/Touchable';
import { usePagedQuery } from '@/database/usePagedQuery';
import { FailureNotice } from '@/features/aiThreads/FailureNotice';
import { useDirection, useRepository } from '@/features/directions/activeDirection';
import { formatPastDay } from '@/i18n/format';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/services';
import { spacing } from '@/theme/metrics';

import { planMistakePractice } from './examRules';
import { createMistakeRepository, type Mistake } from './mistakeRepository';
import { RecordList } from './RecordList';
import { ReviewButton } from './ReviewButton';
import { useExamStart } from './useExamStart';

export function MistakesScreen() {
  const { t } = useTranslation();
  const list = usePagedQuery(['mistakes'], useRepository(createMistakeRepository).listMistakes);
  const mistakes = list.query.data ?? [];
  return (
    <Screen
      header={<ScreenHeader title={t('exams.mistakes.title')} />}
      footer={mistakes.length > 0 && <MistakeActions mistakes={mistakes} />}
    >
      <RecordList
        name="mistakes"
        list={list}
        renderRow={(mistake) => <MistakeRow mistake={mistake} />}
      />
    </Screen>
  );
}

function MistakeActions({ mistakes }: { mistakes: Mistake[] }) {
  const { t } = useTranslation();
  const { startExam, isStarting, error } = useExamStart();
  return (
    <>
      {error && <FailureNotice error={error} />}
      <BlockButton
        label={t('exams.mistakes.practise')}
        isLoading={isStarting}
        onPress={() =>
          startExam({ kind: 'practice', ...planMistakePractice(mistakes.map(({ id }) => id)) })
        }
      />
      <ReviewButton
        variant="secondary"
        itemIds={mistakes.filter(({ isWaiting }) => isWaiting).map(({ id }) => id)}
      />
    </>
  );
}

function MistakeRow({ mistake }: { mistake: Mistake }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getNow } = useServices();
  const { baseLang, targetLang } = useDirection();
  const { id, surface, meaning, missedAt, missCount, isWaiting } = mistake;
  return (
    <Touchable onPress={() => navigation.navigate('WordDetail', { itemId: id })} style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyLarge" weight="semibold" language={targetLang}>
          {surface}
        </AppText>
        {meaning ? (
          <AppText variant="secondary" color="textSecondary" numberOfLines={2} language={baseLang}>
            {meaning}
          </AppText>
        ) : null}
        <PillRow>
          <Pill tone="danger" label={t('exams.mistakes.missed', { count: missCount })} />
          {isWaiting && <Pill tone="warning" label={t('exams.mistakes.waiting')} />}
          <Pill label={formatPastDay(missedAt, getNow())} />
        </PillRow>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  text: { flex: 1, gap: spacing.xs },
});
