import Ionicons from '@expo/vector-icons/Ionicons';

import { useAppTheme } from '../../hooks/useAppTheme';

const MIRRORED_NAMES = { 'chevron-back': 'chevron-forward', 'chevron-forward': 'chevron-back' };

/** A decorative Ionicon. Chevrons follow the layout direction. */
export function Icon({ name, size = 20, color }) {
  const { colors, isRightToLeft } = useAppTheme();
  return (
    <Ionicons
      aria-hidden
      name={isRightToLeft ? (MIRRORED_NAMES[name] ?? name) : name}
      size={size}
      color={color ?? colors.text}
    />
  );
}
