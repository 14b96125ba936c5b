import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslator } from '../../hooks/useStores';
import { GUTTER, RADII } from '../../theme/layout';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField({ label, value, onChangeText }) {
  const { colors } = useAppTheme();
  const { getText } = useTranslator();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Icon name="search" color={colors.secondaryText} />
      <AppTextInput
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={getText('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingStart: GUTTER,
    paddingEnd: 4,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  input: { flex: 1, minWidth: 0, minHeight: 50, paddingVertical: 8 },
});
