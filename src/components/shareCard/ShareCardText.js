import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';

/** An `AppText` whose size follows `unit` instead of the system text size. */
export function ShareCardText({ unit, ...props }) {
  const { colors } = useAppTheme();
  return <AppText color={colors.onHero} scale={unit} {...props} />;
}
