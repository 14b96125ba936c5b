import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../hooks/useTheme';

const MIRRORED_NAMES = { 'chevron-back': 'chevron-forward', 'chevron-forward': 'chevron-back' };

/** A decorative Ionicon. Chevrons follow the layout direction. */
export function Icon({ name, size = 20, color }) {
  const { colors, isRightToLeft } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={isRightToLeft ? (MIRRORED_NAMES[name] ?? name) : name}
      size={size}
      color={color ?? colors.text}
    />
  );
}
