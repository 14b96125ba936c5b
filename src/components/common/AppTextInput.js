import { Platform, TextInput } from 'react-native';

import { hasArabicScript } from '../../domain/text';
import { useAppTheme } from '../../hooks/useAppTheme';
import { getMaxFontScale, getTextStyle } from '../../theme/typography';

/** An input without a frame. Unlike `Text`, `TextInput` does not mirror its `textAlign`. */
export function AppTextInput({ label, value, style, ...props }) {
  const { colors, isRightToLeft } = useAppTheme();
  // A line height shifts single-line text off the centre on iOS.
  const { fontFamily, fontSize } = getTextStyle('body', isRightToLeft || hasArabicScript(value));

  return (
    <TextInput
      aria-label={label}
      value={value}
      maxFontSizeMultiplier={getMaxFontScale('body')}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      selectionColor={Platform.select({ ios: colors.accent })}
      style={[
        { fontFamily, fontSize, color: colors.text, textAlign: isRightToLeft ? 'right' : 'left' },
        style,
      ]}
      {...props}
    />
  );
}
