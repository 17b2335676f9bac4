export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 20,
};

export const radii = {
  checkbox: 7,
  field: 12,
  tile: 12,
  notice: 14,
  card: 18,
  sheet: 24,
  pill: 999,
};

export const sizes = {
  touchTarget: 44,
  button: 50,
  field: 50,
  iconTile: 40,
};

export const opacities = {
  pressed: 0.7,
  disabled: 0.45,
};

export const motion = {
  toggleMs: 160,
  fadeInMs: 250,
  staggerMs: 40,
  sheetOpenMs: 400,
  sheetCloseMs: 220,
  pulseMs: 800,
};
