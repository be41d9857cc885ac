export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = { input: 12, button: 16, card: 20, sheet: 28, round: 999 } as const;

export const sizes = {
  buttonHeight: 60,
  minTouchTarget: 56,
  icon: 26,
  tile: 48,
  maxColumnWidth: 720,
  maxSheetWidth: 560,
  minTwoColumnWidth: 700,
  maxTwoColumnWidth: 1240,
} as const;
