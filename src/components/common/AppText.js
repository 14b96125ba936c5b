import { Text } from 'react-native';

import { getTextDirection, hasArabicScript } from '../../domain/text';
import { useAppTheme } from '../../hooks/useAppTheme';
import { getMaxFontScale, getTextStyle } from '../../theme/typography';

/**
 * Renders one string. The font and the writing direction follow the string itself, and the
 * alignment follows the layout: React Native mirrors `left` in right-to-left layouts.
 *
 * The size follows the system font scale up to `maxFontScale`, unless `scale` is given. It is
 * applied here because Android 14 scales line heights less than font sizes, which clips Arabic.
 */
export function AppText({
  variant = 'body',
  color,
  align = 'left',
  maxFontScale = getMaxFontScale(variant),
  scale,
  style,
  children,
  ...props
}) {
  const { colors, fontScale, isRightToLeft } = useAppTheme();
  const isArabicScript = isRightToLeft || hasArabicScript(children);

  return (
    <Text
      allowFontScaling={false}
      style={[
        getTextStyle(variant, isArabicScript, scale ?? Math.min(fontScale, maxFontScale)),
        {
          color: color ?? colors.text,
          textAlign: align,
          writingDirection: getTextDirection(children) ?? (isRightToLeft ? 'rtl' : 'ltr'),
        },
        style,
      ]}
      {...props}
    >
      {children}
    </Text>
  );
}
