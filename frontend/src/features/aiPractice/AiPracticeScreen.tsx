import { AI_PRACTICE_MODES, type AiPracticeMode } from '@phrasefinch/contract/ai';
import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useIsOnline } from '@/api/connectivity';
import { BlockButton } from '@/components/BlockButton';
import { ChipRow } from '@/components/ChipRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { refreshAiUsage, useAiUsage } from '@/features/aiThreads/useAiUsage';
import { useAccount } from '@/features/auth/accountContext';
import { HomeHeader } from '@/features/directions/HomeHeader';
import { spacing } from '@/theme/metrics';

import { PracticeMenu } from './PracticeMenu';
import { EmptyBankState, OfflineState, UnavailableState } from './PracticeStates';
import { PracticeThread } from './PracticeThread';
import { type PracticeSession, usePracticeSession } from './usePracticeSession';

export function AiPracticeScreen() {
  const { t } = useTranslation();
  const { checkConnection } = useAccount();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isAiConfigured = useAiUsage().data?.isAiConfigured ?? true;
  const [mode, setMode] = useState<AiPracticeMode>('conversation');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // With the keyboard open, a small phone needs the chips' height for the messages.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const sessionQuery = usePracticeSession(mode);

  // The server may have gone away while the phone kept its network.
  useFocusEffect(
    useCallback(() => {
      void checkConnection();
      refreshAiUsage(queryClient);
    }, [checkConnection, queryClient]),
  );

  // A thread that has messages stays readable in every state.
  function renderSession(session: PracticeSession) {
    if (session.messages.length === 0) {
      if (!isOnline) return <OfflineState />;
      if (!isAiConfigured) return <UnavailableState />;
      if (session.items.length === 0) return <EmptyBankState />;
    }
    return <PracticeThread key={session.mode} session={session} />;
  }

  const menuButton = (
    <BlockButton
      label={t('ai.practice.menu')}
      icon="add"
      isIconOnly
      isCompact
      onPress={() => setIsMenuOpen(true)}
    />
  );
  return (
    <Screen
      header={<HomeHeader title={t('tabs.ai')} action={menuButton} isNoticeHidden={!isOnline} />}
    >
      <View style={isKeyboardVisible ? styles.hidden : styles.modes}>
        <ChipRow
          label={t('ai.practice.modeLabel')}
          options={AI_PRACTICE_MODES.map((value) => ({
            value,
            label: t(`ai.modes.${value}.name`),
          }))}
          value={mode}
          onChange={setMode}
        />
      </View>
      <QueryView query={sessionQuery}>{renderSession}</QueryView>
      {isMenuOpen && sessionQuery.data && (
        <PracticeMenu session={sessionQuery.data} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: { paddingBottom: spacing.sm },
  hidden: { display: 'none' },
});
