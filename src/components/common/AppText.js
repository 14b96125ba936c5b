import { Text } from 'react-native';

import { getTextDirection, hasArabicScript } from '../../domain/text';
import { useTheme } from '../../hooks/useTheme';
import { getMaxFontScale, getTextStyle } from '../../theme/typography';

/**
 * Renders one string. The font and the writing direction follow the string itself, and the
 * alignment follows the layout: React Native mirrors `left` and `right` in right-to-left layouts.
 */
export function AppText({ variant = 'body', color, align = 'start', style, children, ...props }) {
  const { colors, isRightToLeft } = useTheme();
  const layoutDirection = isRightToLeft ? 'rtl' : 'ltr';

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        getTextStyle(variant, isRightToLeft || hasArabicScript(children)),
        {
          color: color ?? colors.text,
          textAlign: TEXT_ALIGNMENTS[align],
          writingDirection: getTextDirection(children) ?? layoutDirection,
        },
        style,
      ]}
      {...props}
    >
      {children}
    </Text>
  );
}

const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' };
