import { StyleSheet } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { RADII } from '../../theme/layout';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';

const DEFAULT_SIZE = 56;

export function CategoryTile({ category, size = DEFAULT_SIZE, style }) {
  const { categories, colors } = useAppTheme();
  const { base, dark, icon } = categories[category];
  const borderRadius = (RADII.tile * size) / DEFAULT_SIZE;

  return (
    <Gradient
      isDiagonal
      colors={[base, dark]}
      style={[styles.tile, { width: size, height: size, borderRadius }, style]}
    >
      <Icon name={`${icon}-outline`} size={size / 2} color={colors.onHero} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
