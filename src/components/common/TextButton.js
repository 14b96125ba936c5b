import { StyleSheet } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { SIZES } from '../../theme/layout';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function TextButton({ label, style, ...props }) {
  const { colors } = useAppTheme();
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <AppText variant="bodyStrong" color={colors.accent}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
});
