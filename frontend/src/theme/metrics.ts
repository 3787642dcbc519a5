export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const GUTTER = spacing.lg;
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;
