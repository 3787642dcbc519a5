import { TIER_LIMITS } from '@phrasefinch/contract/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockButton } from '@/components/BlockButton';
import { requestConfirmation } from '@/components/Confirmation';
import { IconButton } from '@/components/IconButton';
import { MenuSheet } from '@/components/MenuSheet';
import { QueryView } from '@/components/QueryView';
import { Screen, ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import { TextButton } from '@/components/TextButton';
import { useAccount } from '@/features/auth/accountContext';
import { useUpgradeRequest } from '@/features/billing/useUpgradeRequest';
import { useMediaRemoval } from '@/features/storage/useMediaRemoval';
import type { ScreenProps } from '@/navigation/routes';

import { useActiveDirectionStore } from './activeDirection';
import type { DirectionSummary } from './directionRepository';
import { DirectionTile } from './DirectionTile';
import { formatDirection } from './formatDirection';
import { useDirectionMutation, useDirections } from './useDirections';

export function DirectionsScreen(props: ScreenProps<'Directions'>) {
  const hasDirection = useActiveDirectionStore((state) => state.direction !== null);
  return hasDirection ? <DirectionList {...props} /> : <FirstDirectionPrompt {...props} />;
}

function FirstDirectionPrompt({ navigation }: ScreenProps<'Directions'>) {
  const { t } = useTranslation();
  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label={t('common.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader title={t('directions.title')} leading="none" trailing={settingsButton} />
      }
    >
      <StateView
        icon="language"
        title={t('directions.emptyTitle')}
        message={t('directions.emptyMessage')}
      >
        <BlockButton
          label={t('directions.new')}
          icon="add"
          onPress={() => navigation.navigate('DirectionEditor')}
        />
        <TextButton
          label={t('directions.restoreBackup')}
          onPress={() => navigation.navigate('Backup')}
        />
      </StateView>
    </Screen>
  );
}

function DirectionList({ navigation }: ScreenProps<'Directions'>) {
  const { t } = useTranslation();
  const { account } = useAccount();
  const requestUpgrade = useUpgradeRequest();
  const directionsQuery = useDirections();
  const [menuDirection, setMenuDirection] = useState<DirectionSummary | null>(null);
  const activation = useDirectionMutation((repository, id: string) =>
    repository.activateDirection(id),
  );
  const removeMedia = useMediaRemoval();
  const deletion = useDirectionMutation((repository, id: string) =>
    removeMedia({ directionId: id }, () => repository.deleteDirection(id)),
  );

  async function startNewDirection(directionCount: number) {
    const isWithinLimit = directionCount < TIER_LIMITS[account.tier].directionCount;
    if (isWithinLimit || (await requestUpgrade({ limit: 'directions' })))
      navigation.navigate('DirectionEditor');
  }

  async function confirmDeletion(direction: DirectionSummary) {
    const isConfirmed = await requestConfirmation({
      title: t('directions.deleteTitle', { direction: formatDirection(direction) }),
      message: t('directions.deleteMessage', {
        materials: t('directions.materialCount', { count: direction.materialCount }),
        items: t('directions.itemCount', { count: direction.itemCount }),
      }),
      confirmLabel: t('directions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(direction.id);
  }

  const directionCount = directionsQuery.data?.length;
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('directions.title')} />}
      footer={
        directionCount !== undefined && (
          <BlockButton
            label={t('directions.new')}
            icon="add"
            onPress={() => void startNewDirection(directionCount)}
          />
        )
      }
    >
      <QueryView query={directionsQuery} isCompact>
        {(directions) =>
          directions.map((direction) => (
            <DirectionTile
              key={direction.id}
              direction={direction}
              onSelect={() =>
                direction.active ? navigation.goBack() : activation.mutate(direction.id)
              }
              onOpenMenu={() => setMenuDirection(direction)}
            />
          ))
        }
      </QueryView>
      {menuDirection && (
        <MenuSheet
          title={formatDirection(menuDirection)}
          onClose={() => setMenuDirection(null)}
          actions={[
            {
              title: t('directions.edit'),
              icon: 'create',
              onPress: () =>
                navigation.navigate('DirectionEditor', { directionId: menuDirection.id }),
            },
            {
              title: t('directions.delete'),
              icon: 'trash',
              tone: 'danger',
              onPress: () => void confirmDeletion(menuDirection),
            },
          ]}
        />
      )}
    </ScrollScreen>
  );
}
