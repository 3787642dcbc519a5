import { useTranslation } from 'react-i18next';

import { BlockButton } from '@/components/BlockButton';
import { Screen } from '@/components/Screen';
import { StateView } from '@/components/StateView';
import { TextButton } from '@/components/TextButton';
import { NewerDatabaseError } from '@/database/migrate';
import { useSignOut } from '@/features/auth/useSignOut';
import { isDiskFullError } from '@/i18n/describeError';

interface DatabaseErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

function getFailureCause(error: unknown) {
  if (error instanceof NewerDatabaseError) return 'newer';
  return isDiskFullError(error) ? 'diskFull' : 'unreadable';
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const cause = getFailureCause(error);
  return (
    <Screen>
      <StateView
        icon={cause === 'newer' ? 'arrow-up-circle' : 'alert-circle'}
        title={t(`errors.database.${cause}Title`)}
        message={t(`errors.database.${cause}Message`)}
      >
        <BlockButton label={t('common.tryAgain')} onPress={onRetry} />
        <TextButton label={t('auth.signOut')} onPress={signOut} />
      </StateView>
    </Screen>
  );
}
