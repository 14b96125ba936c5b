import { useTranslator } from '../../hooks/useStores';
import { FLOATING_BUTTON_STYLE, GUTTER, SIZES } from '../../theme/layout';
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
      style={FLOATING_BUTTON_STYLE}
    />
  );
}
