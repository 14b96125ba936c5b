import { LinearGradient } from 'expo-linear-gradient';

import { useAppTheme } from '../../hooks/useAppTheme';

/** Runs from the start edge to the end edge, or between opposite corners with `isDiagonal`. */
export function Gradient({ isDiagonal = false, ...props }) {
  const { isRightToLeft } = useAppTheme();
  const startX = isRightToLeft ? 1 : 0;
  return (
    <LinearGradient
      start={{ x: startX, y: 0 }}
      end={{ x: 1 - startX, y: isDiagonal ? 1 : 0 }}
      {...props}
    />
  );
}
