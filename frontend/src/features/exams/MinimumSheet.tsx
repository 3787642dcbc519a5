import { useTranslation } from 'react-i18next';

import { BlockButton } from '@/components/BlockButton';
import { Sheet } from '@/components/Sheet';
import { StateView } from '@/components/StateView';
import { useAppNavigation } from '@/navigation/routes';

import { MIN_ITEM_COUNT } from './examRules';

interface MinimumSheetProps {
  itemCount: number;
  onClose: () => void;
}

export function MinimumSheet({ itemCount, onClose }: MinimumSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = t('exams.start.minimumTitle', { minimum: MIN_ITEM_COUNT });

  function openMaterials() {
    onClose();
    navigation.navigate('Home', { screen: 'Materials' });
  }

  return (
    <Sheet
      title={title}
      isTitleHidden
      onClose={onClose}
      footer={<BlockButton label={t('exams.start.openMaterials')} onPress={openMaterials} />}
    >
      <StateView
        isCompact
        icon="bookmark"
        title={title}
        message={t('exams.start.minimumMessage', { saved: itemCount })}
      />
    </Sheet>
  );
}
