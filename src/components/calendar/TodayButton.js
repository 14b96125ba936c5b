import { useTranslator } from '../../hooks/useStores';
import { FLOATING_BUTTON_STYLE, GUTTER, SIZES } from '../../theme/layout';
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
      style={FLOATING_BUTTON_STYLE}
    />
  );
}
