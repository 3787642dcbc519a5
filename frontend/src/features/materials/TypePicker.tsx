import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { OptionTile } from '@/components/OptionTile';
import { MATERIAL_TYPES, type MaterialType } from '@/database/schema/materials';
import { spacing } from '@/theme/metrics';

import { MATERIAL_APPEARANCES } from './materialAppearance';

interface TypePickerProps {
  value: MaterialType;
  onChange: (type: MaterialType) => void;
}

export function TypePicker({ value, onChange }: TypePickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('materials.typeLabel')} style={styles.row}>
      {MATERIAL_TYPES.map((type) => {
        const { icon, outlineIcon } = MATERIAL_APPEARANCES[type];
        const label = t(`materials.types.${type}`);
        return (
          <OptionTile
            key={type}
            label={label}
            state={type === value ? 'selected' : 'idle'}
            onPress={() => onChange(type)}
            style={styles.tile}
            faceStyle={styles.face}
          >
            {(contentColor) => (
              <>
                <Icon name={type === value ? icon : outlineIcon} size={22} color={contentColor} />
                <AppText variant="caption" color={contentColor}>
                  {label}
                </AppText>
              </>
            )}
          </OptionTile>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  // A long translation widens its tile instead of being cut.
  tile: { flexGrow: 1 },
  face: {
    minWidth: 48,
    flexDirection: 'column',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm + 2,
  },
});
