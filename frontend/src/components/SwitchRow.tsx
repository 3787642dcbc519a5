import type { ComponentProps } from 'react';
import { Switch } from 'react-native';

import { useColors } from '@/theme/useTheme';

import { ListRow } from './ListRow';

interface SwitchRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'subtitle' | 'icon' | 'tone'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  const control = (
    <Switch
      aria-label={rowProps.title}
      value={isOn}
      onValueChange={onChange}
      trackColor={{ false: colors.outline, true: colors.accent }}
      ios_backgroundColor={colors.outline}
      thumbColor={colors.onHero}
    />
  );
  return <ListRow {...rowProps} trailing={control} />;
}
