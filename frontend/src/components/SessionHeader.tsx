import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';
import { ScreenHeader } from './ScreenHeader';

interface SessionHeaderProps {
  /** Zero-based. */
  stepIndex: number;
  stepCount: number;
}

/** The header of a review session or an exam: close, progress and position. */
export function SessionHeader({ stepIndex, stepCount }: SessionHeaderProps) {
  const { t } = useTranslation();
  const position = (
    <AppText variant="rowTitle" color="textSecondary">{`${stepIndex + 1} / ${stepCount}`}</AppText>
  );
  return (
    <ScreenHeader leading="close" trailing={position}>
      <ProgressBar
        label={t('common.progress')}
        progress={stepIndex / stepCount}
        variant="session"
      />
    </ScreenHeader>
  );
}
