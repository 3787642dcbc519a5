import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useColors, useIsDarkMode } from '@/theme/useTheme';

export function useNavigationTheme(): Theme {
  const colors = useColors();
  const isDarkMode = useIsDarkMode();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDarkMode,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.card,
        text: colors.textPrimary,
        border: colors.separator,
        notification: colors.danger,
      },
    }),
    [colors, isDarkMode],
  );
}
