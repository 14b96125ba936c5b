import { StyleSheet } from 'react-native';

import { toLatinDigits } from '../../domain/text';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslator } from '../../hooks/useStores';
import { SIZES } from '../../theme/layout';
import { TextField } from './TextField';

const BASE_WIDTH = 96;

/** A short field that accepts any digits and shows them in the language's numerals. */
export function NumberField({ value, onChangeText, ...props }) {
  const { colors, fontScale } = useAppTheme();
  const { formatNumber, getText } = useTranslator();

  return (
    <TextField
      {...props}
      value={formatNumber(value)}
      onChangeText={(text) => onChangeText(toLatinDigits(text))}
      inputMode="numeric"
      returnKeyType="done"
      inputAccessoryViewButtonLabel={getText('common.done')}
      style={[styles.field, { width: BASE_WIDTH * fontScale, backgroundColor: colors.background }]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: 4,
    textAlign: 'center',
  },
});
