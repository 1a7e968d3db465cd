export const SPACING = { page: 16, gap: 12, small: 8 };

export const RADIUS = { card: 16, gradientCard: 20, sheet: 28, pill: 999 };

export const SIZES = { touchTarget: 48, mainButton: 56, tabBar: 64 };

export const ANIMATION_MS = 180;
