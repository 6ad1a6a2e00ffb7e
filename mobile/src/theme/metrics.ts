export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const CORNER_RADIUS = {
  tile: 13,
  field: 14,
  button: 20,
  card: 22,
  sheet: 30,
  full: 999,
} as const;

export const SCREEN_MARGIN = SPACING.lg;
export const MIN_TOUCH_TARGET = 48;
export const ALERT_TOUCH_TARGET = 64;
