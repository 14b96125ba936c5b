import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { GUTTER, RADII, SIZES } from '../../theme/layout';
import { AppTextInput } from './AppTextInput';

/** An input with a frame that shows focus and invalid content. */
export function TextField({ isInvalid = false, style, ...props }) {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;

  return (
    <AppTextInput
      {...props}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.field,
        props.multiline && styles.multiline,
        {
          backgroundColor: colors.surface,
          borderColor: isInvalid ? colors.danger : validBorderColor,
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: SIZES.control,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderRadius: RADII.input,
    borderWidth: 1,
  },
  multiline: {
    minHeight: 112,
    maxHeight: 200,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
});
