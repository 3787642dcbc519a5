import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Skeleton } from '@/components/Skeleton';
import { TextButton } from '@/components/TextButton';
import { AiMeaning } from '@/features/aiThreads/AiMeaning';
import { useDirection } from '@/features/directions/activeDirection';
import { describeError } from '@/i18n/describeError';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { PartEntry } from './PartEntry';
import type { DictionaryLookup } from './useDictionaryLookup';

interface MissingEntryProps {
  lookup: Pick<DictionaryLookup, 'status' | 'partEntry' | 'error' | 'retryLookup'>;
  surface: string;
  sentence: string;
  isSaved: boolean;
  onAiMeaning: (meaning: string) => void;
  /** Set inside a Sheet, which has to close before the paywall opens. */
  onCloseSheet?: () => void;
}

interface Explanation {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** What stands in place of the senses while a lookup is running, or when it found nothing. */
export function MissingEntry({
  lookup: { status, partEntry, error, retryLookup },
  surface,
  sentence,
  isSaved,
  onAiMeaning,
  onCloseSheet,
}: MissingEntryProps) {
  const { t } = useTranslation();
  const { targetLang } = useDirection();
  if (status === 'loading' || status === 'found') return <Skeleton rowCount={3} rowHeight={28} />;

  const explanations: Record<typeof status, Explanation> = {
    noEntry: {
      icon: 'search',
      tone: 'primary',
      title: t('dictionary.noEntry'),
      message: t(isSaved ? 'dictionary.noEntryItem' : 'dictionary.noEntryCard'),
    },
    notInstalled: {
      icon: 'book',
      tone: 'warning',
      title: t('dictionary.notInstalled', { language: t(`languages.${targetLang}`) }),
      message: t('dictionary.notInstalledHint'),
    },
    offline: {
      icon: 'cloud-offline',
      tone: 'warning',
      title: t('errors.offline'),
      message: t(isSaved ? 'dictionary.offlineItem' : 'dictionary.offlineCard'),
    },
    failed: {
      icon: 'alert-circle',
      tone: 'danger',
      title: t('errors.title'),
      message: describeError(error),
    },
  };
  const { icon, tone, title, message } = explanations[status];
  return (
    <>
      <View role="status" style={styles.explanation}>
        <IconTile icon={icon} tone={tone} size={48} />
        <View style={styles.text}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {partEntry && <PartEntry entry={partEntry} />}
      {status === 'offline' || status === 'failed' ? (
        <TextButton label={t('common.tryAgain')} onPress={retryLookup} />
      ) : (
        <AiMeaning
          key={surface}
          onCloseSheet={onCloseSheet}
          surface={surface}
          sentence={sentence}
          onMeaning={onAiMeaning}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
