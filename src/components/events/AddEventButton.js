import { StyleSheet } from 'react-native';

import { useTranslator } from '../../hooks/useStores';
import { GUTTER, RAISED_SHADOW, SIZES } from '../../theme/layout';
import { IconButton } from '../common/IconButton';
import { openNewEvent } from './openEvent';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = SIZES.addButton + GUTTER * 1.5;

export function AddEventButton() {
  const { getText } = useTranslator();
  return (
    <IconButton
      variant="primary"
      icon="add"
      size={SIZES.addButton}
      label={getText('common.addEvent')}
      onPress={() => openNewEvent()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', end: GUTTER, bottom: GUTTER, boxShadow: RAISED_SHADOW },
});
