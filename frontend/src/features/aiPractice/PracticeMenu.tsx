import { MAX_AI_ITEM_COUNT } from '@phrasefinch/contract/ai';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/MenuSheet';
import { useAccount } from '@/features/auth/accountContext';
import { formatSeconds } from '@/i18n/format';
import { useAppNavigation } from '@/navigation/routes';

import { useStyleLatencies } from './useAnswerStyle';
import { type PracticeSession, useNewSession } from './usePracticeSession';

export function PracticeMenu({
  session,
  onClose,
}: {
  session: PracticeSession;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { aiStyle } = useAccount().account;
  const latencyMs = useStyleLatencies().data?.[aiStyle];
  const newSession = useNewSession();
  const styleName = t(`ai.style.${aiStyle}`);
  return (
    <MenuSheet
      title={t('ai.practice.menu')}
      isTitleHidden
      onClose={onClose}
      actions={[
        {
          title: t('ai.practice.newSession'),
          subtitle: t('ai.practice.newSessionHint'),
          icon: 'chatbubbles-outline',
          onPress: () => newSession.mutate(session.mode),
        },
        {
          title: t('ai.words.title'),
          subtitle: t('ai.words.chosenCount', {
            chosen: session.items.length,
            limit: MAX_AI_ITEM_COUNT,
          }),
          icon: 'bookmark-outline',
          tone: 'warning',
          onPress: () => navigation.navigate('ChooseWords', { mode: session.mode }),
        },
        {
          title: t('ai.style.title'),
          subtitle:
            latencyMs === undefined ? styleName : `${styleName} · ${formatSeconds(latencyMs)}`,
          icon: 'speedometer-outline',
          tone: 'violet',
          onPress: () => navigation.navigate('AnswerStyle'),
        },
      ]}
    />
  );
}
