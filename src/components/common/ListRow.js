import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { SIZES } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

/**
 * A row of a `RowGroup`. With `onPress` it is a button, which ends in `accessory` or else a
 * chevron. `value` moves below `label` when both do not fit on one line.
 */
export function ListRow({
  icon,
  label,
  caption,
  value,
  accessory,
  tone = 'neutral',
  onPress,
  ...props
}) {
  const { colors } = useAppTheme();
  const isDanger = tone === 'danger';

  const content = (
    <>
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.texts}>
        <View style={styles.text}>
          <AppText color={isDanger ? colors.danger : colors.text}>{label}</AppText>
          {Boolean(caption) && (
            <AppText variant="caption" color={colors.secondaryText}>
              {caption}
            </AppText>
          )}
        </View>
        {Boolean(value) && (
          <AppText
            variant="small"
            color={colors.secondaryText}
            numberOfLines={2}
            style={styles.text}
          >
            {value}
          </AppText>
        )}
      </View>
      {accessory}
    </>
  );

  if (onPress === undefined) {
    return (
      <View accessible={accessory === undefined} style={styles.row} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={[label, value, caption].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
      {...props}
    >
      {content}
      {!isDanger && accessory === undefined && (
        <Icon name="chevron-forward" size={18} color={colors.secondaryText} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  text: { maxWidth: '100%' },
});
