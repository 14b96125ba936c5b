import { hasArabicScript } from '../../domain/text';
import { useTheme } from '../../hooks/useTheme';
import { getTextStyle } from '../../theme/typography';
import { AppText } from '../common/AppText';

/** An `AppText` whose size follows `unit` instead of the system text size. */
export function ShareCardText({ variant, unit, children, ...props }) {
  const { colors, isRightToLeft } = useTheme();
  const textStyle = getTextStyle(variant, isRightToLeft || hasArabicScript(children));
  const { fontSize, lineHeight, letterSpacing = 0 } = textStyle;

  return (
    <AppText
      variant={variant}
      color={colors.onHero}
      allowFontScaling={false}
      style={{
        fontSize: fontSize * unit,
        lineHeight: lineHeight * unit,
        letterSpacing: letterSpacing * unit,
      }}
      {...props}
    >
      {children}
    </AppText>
  );
}
