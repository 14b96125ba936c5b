import { getAge } from '../../domain/age';
import { useTranslator } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { formatAge } from '../../i18n/eventText';
import { Badge } from '../common/Badge';

/** The age or anniversary reached at `occurrence`. It renders nothing if there is none. */
export function AgeBadge({ occurrence, isOnHero = false, ...props }) {
  const { categories, colors } = useTheme();
  const translator = useTranslator();
  const age = getAge(occurrence);
  if (age === null) return null;

  const { text, tint } = categories[occurrence.event.category];
  const badgeProps = { label: formatAge(translator, occurrence), isLarge: isOnHero, ...props };
  if (age.isMilestone) {
    return (
      <Badge
        icon="sparkles"
        color={colors.onMilestone}
        backgroundColor={colors.milestone}
        {...badgeProps}
      />
    );
  }
  return (
    <Badge
      color={isOnHero ? colors.onHero : text}
      backgroundColor={isOnHero ? colors.heroBadge : tint}
      {...badgeProps}
    />
  );
}
