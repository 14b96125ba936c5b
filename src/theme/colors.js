/** Appends an alpha channel to a `#RRGGBB` colour. */
export function addAlpha(color, opacity) {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

const SHARED_COLORS = {
  milestone: '#FFD166',
  onMilestone: '#3D2A00',
  heroStart: '#241A20',
  onHero: '#FFFFFF',
  heroDot: '#FFB690',
  heroBadge: addAlpha('#000000', 0.24),
  heroControl: addAlpha('#FFFFFF', 0.14),
  switchOn: '#4AA868',
  switchThumb: '#FFFFFF',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F5F5F5',
  surface: '#FFFFFF',
  text: '#1A1A1A',
  secondaryText: '#5F6363',
  accent: '#94527A',
  accentTint: addAlpha('#94527A', 0.1),
  primary: '#1A1A1A',
  onPrimary: '#FFFFFF',
  border: addAlpha('#C4C7C7', 0.4),
  outline: '#C4C7C7',
  danger: '#B23A48',
  dangerTint: addAlpha('#B23A48', 0.1),
  success: '#26703F',
  backdrop: addAlpha('#1A1A1A', 0.45),
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#121316',
  surface: '#1C1E22',
  text: '#F0F1F2',
  secondaryText: '#A9AEB4',
  accent: '#CB8BAE',
  accentTint: addAlpha('#CB8BAE', 0.14),
  primary: '#F0F1F2',
  onPrimary: '#1A1A1A',
  border: addAlpha('#FFFFFF', 0.08),
  outline: '#4A4E55',
  danger: '#F4A0A0',
  dangerTint: addAlpha('#F4A0A0', 0.14),
  success: '#86D3A0',
  backdrop: addAlpha('#000000', 0.6),
};
