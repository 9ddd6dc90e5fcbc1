export const SPACING = { page: 16, cardGap: 12, textInset: 4 };

export const RADII = { gradientCard: 32, card: 24, input: 16, pill: 999 };

export const SIZES = { control: 54, row: 72, tile: 48, floatingButton: 60, touchTarget: 44 };

export const SHADOWS = {
  card: '0 10px 20px rgba(29, 25, 28, 0.14)',
  floating: '0 6px 16px rgba(0, 0, 0, 0.28)',
  markerGlow: '0 0 14px 4px rgba(255, 192, 143, 0.45)',
};
