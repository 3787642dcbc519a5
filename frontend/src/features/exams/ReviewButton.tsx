import { useTranslation } from 'react-i18next';

import { BlockButton } from '@/components/BlockButton';
import { useAppNavigation } from '@/navigation/routes';

interface ReviewButtonProps {
  itemIds: string[];
  variant?: 'primary' | 'secondary';
}

/** Opens a review of missed items. Renders nothing when there are none. */
export function ReviewButton({ itemIds, variant }: ReviewButtonProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (itemIds.length === 0) return null;
  return (
    <BlockButton
      label={t('exams.result.review', { count: itemIds.length })}
      variant={variant}
      onPress={() => navigation.navigate('ReviewSession', { mode: 'due', itemIds })}
    />
  );
}
