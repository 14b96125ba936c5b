export const GUTTER = 16;

export const RADII = { input: 16, tile: 18, card: 24, hero: 32, pill: 999 };

/** Minimum sizes: controls grow with their text. */
export const SIZES = { touchTarget: 44, control: 56, eventCard: 80, addButton: 64 };

export const RAISED_SHADOW = '0 8px 18px rgba(0, 0, 0, 0.16)';

export const FLOATING_BUTTON_STYLE = {
  position: 'absolute',
  end: GUTTER,
  bottom: GUTTER,
  boxShadow: RAISED_SHADOW,
};

export const TRANSITION_MS = 220;

/** From this system font scale on, rows stack their parts vertically. */
export const LARGE_FONT_SCALE = 1.3;
