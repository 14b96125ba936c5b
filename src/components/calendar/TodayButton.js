import { StyleSheet } from 'react-native';

import { useTranslator } from '../../hooks/useStores';
import { GUTTER, RAISED_SHADOW, SIZES } from '../../theme/layout';
import { Button } from '../common/Button';

/** The bottom padding that lets the month's last row scroll clear of the button. */
export const TODAY_BUTTON_CLEARANCE = SIZES.control + GUTTER * 2;

export function TodayButton({ onPress }) {
  const { getText } = useTranslator();
  return (
    <Button
      icon="today-outline"
      label={getText('countdown.today')}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', end: GUTTER, bottom: GUTTER, boxShadow: RAISED_SHADOW },
});
