import type { AiPracticeMode } from '@phrasefinch/contract/ai';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { HeroCard } from '@/components/HeroCard';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ReplyStatus } from '@/features/aiThreads/ReplyStatus';
import type { ThreadController } from '@/features/aiThreads/useThread';
import { GUTTER, spacing } from '@/theme/metrics';

import { UsageLine } from './UsageLine';

const MODE_ICONS: Record<AiPracticeMode, IconName> = {
  conversation: 'chatbubbles',
  translation: 'language',
  rewrite: 'swap-horizontal',
  output: 'create',
};

/** Describes the mode's task. No request is sent until the learner starts or writes. */
export function SessionStart({ mode, thread }: { mode: AiPracticeMode; thread: ThreadController }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <HeroCard style={styles.card}>
        <View style={styles.heading}>
          <IconTile icon={MODE_ICONS[mode]} tone="hero" size={48} />
          <AppText role="heading" variant="tabTitle" color="onHero" style={styles.title}>
            {t(`ai.modes.${mode}.title`)}
          </AppText>
        </View>
        <AppText color="onHero">{t(`ai.modes.${mode}.task`)}</AppText>
        <BlockButton
          label={t(`ai.modes.${mode}.start`)}
          variant="hero"
          isLoading={thread.activeReply !== null}
          onPress={() => thread.sendMessage()}
        />
      </HeroCard>
      <ReplyStatus thread={thread} lastReply={undefined} />
      <UsageLine isCentered />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: GUTTER, paddingVertical: spacing.xs },
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
