import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BlockButton } from '@/components/BlockButton';
import { ChipRow } from '@/components/ChipRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { StateView } from '@/components/StateView';
import { TextButton } from '@/components/TextButton';
import { type Material, MATERIAL_TYPES, type MaterialType } from '@/database/schema/materials';
import { HomeHeader } from '@/features/directions/HomeHeader';
import { GUTTER, spacing } from '@/theme/metrics';

import { ContinueCard } from './ContinueCard';
import { MATERIAL_APPEARANCES } from './materialAppearance';
import { MaterialCard } from './MaterialCard';
import { MaterialMenu } from './MaterialMenu';
import { useAddMaterialRequest, useMaterialList, useOpenMaterial } from './useMaterials';

export function MaterialsScreen() {
  const { t } = useTranslation();
  const [filterType, setFilterType] = useState<MaterialType | null>(null);
  const [menuMaterial, setMenuMaterial] = useState<Material | null>(null);
  const { query, loadMore } = useMaterialList(filterType);
  const requestAddMaterial = useAddMaterialRequest(filterType);
  const openMaterial = useOpenMaterial();

  const hasFilters = query.data && (query.data.type !== null || query.data.materials.length > 0);
  const addButton = (
    <BlockButton
      label={t('materials.add')}
      icon="add"
      isIconOnly
      isCompact
      onPress={requestAddMaterial}
    />
  );
  return (
    <Screen header={<HomeHeader title={t('materials.title')} action={addButton} />}>
      {hasFilters && (
        <ChipRow
          label={t('materials.typeLabel')}
          value={filterType}
          onChange={setFilterType}
          options={[
            { value: null, label: t('materials.allTypes') },
            ...MATERIAL_TYPES.map((type) => ({ value: type, label: t(`materials.types.${type}`) })),
          ]}
        />
      )}
      <QueryView query={query}>
        {({ type, materials, lastOpenedMaterial }) =>
          materials.length === 0 ? (
            <EmptyList
              type={type}
              onAdd={requestAddMaterial}
              onClearFilter={() => setFilterType(null)}
            />
          ) : (
            <FlashList
              key={type}
              data={materials}
              keyExtractor={(material) => material.id}
              // A new material belongs at the top of the view, not above it.
              maintainVisibleContentPosition={{ disabled: true }}
              onEndReached={loadMore}
              contentContainerStyle={styles.list}
              ListHeaderComponent={
                lastOpenedMaterial && (
                  <ContinueCard
                    material={lastOpenedMaterial}
                    onOpen={() => openMaterial(lastOpenedMaterial)}
                  />
                )
              }
              renderItem={({ item }) => (
                <MaterialCard
                  material={item}
                  onOpen={() => openMaterial(item)}
                  onOpenMenu={() => setMenuMaterial(item)}
                />
              )}
            />
          )
        }
      </QueryView>
      {menuMaterial && (
        <MaterialMenu material={menuMaterial} onClose={() => setMenuMaterial(null)} />
      )}
    </Screen>
  );
}

interface EmptyListProps {
  type: MaterialType | null;
  onAdd: () => void;
  onClearFilter: () => void;
}

function EmptyList({ type, onAdd, onClearFilter }: EmptyListProps) {
  const { t } = useTranslation();
  const { icon, tone } = type
    ? MATERIAL_APPEARANCES[type]
    : ({ icon: 'library', tone: 'warning' } as const);
  return (
    <StateView
      icon={icon}
      tone={tone}
      title={t(`materials.empty.${type ?? 'all'}.title`)}
      message={t(`materials.empty.${type ?? 'all'}.message`)}
    >
      <BlockButton label={t('materials.add')} icon="add" onPress={onAdd} />
      {type && <TextButton label={t('materials.showAll')} onPress={onClearFilter} />}
    </StateView>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: GUTTER, paddingTop: spacing.sm } });
