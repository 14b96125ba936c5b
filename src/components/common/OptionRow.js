import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { GUTTER, RADII, SIZES } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** One option of a single choice. */
export function OptionRow({ label, caption, isSelected, onPress }) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role="radio"
      aria-label={[label, caption].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: colors.accentTint }]}
    >
      <View style={styles.texts}>
        <AppText variant={isSelected ? 'bodyStrong' : 'body'}>{label}</AppText>
        {Boolean(caption) && (
          <AppText variant="caption" color={colors.secondaryText}>
            {caption}
          </AppText>
        )}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? colors.accent : colors.secondaryText}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderRadius: RADII.input,
  },
  texts: { flex: 1 },
});
