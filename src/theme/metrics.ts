export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, gutter: 16 } as const;

export const radii = {
  tile: 10,
  input: 12,
  iconButton: 14,
  button: 16,
  card: 20,
  sheet: 26,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  input: 52,
  mainAction: 56,
  addButton: 60,
  turbineTag: 54,
  tile: 36,
  iconSmall: 14,
  iconMedium: 18,
  icon: 22,
  iconLarge: 28,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;
