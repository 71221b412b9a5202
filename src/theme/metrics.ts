export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { field: 12, button: 14, card: 16, bar: 18, sheet: 24, round: 999 } as const;

export const sizes = {
  touchTarget: 48,
  field: 48,
  button: 52,
  compactButton: 40,
  chip: 36,
  row: 56,
  iconTile: 44,
  fab: 56,
} as const;

export const shadows = {
  raised: '0 1px 3px rgba(0, 0, 0, 0.16)',
  floating: '0 4px 12px rgba(0, 0, 0, 0.24)',
} as const;

export const ANIMATION_DURATION_MS = 220;
