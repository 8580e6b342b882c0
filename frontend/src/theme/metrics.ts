export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
} as const;

export const radius = {
  sheet: 28,
  card: 22,
  tile: 18,
  button: 16,
  input: 14,
  icon: 12,
  pill: 999,
} as const;

export const sizes = { control: 52, touchTarget: 44 } as const;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
export const ANIMATION_DURATION_MS = 200;
