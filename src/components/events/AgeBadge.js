import { getAge } from '../../domain/dates/age';
import { useAgeText } from '../../hooks/useAgeText';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Badge } from '../common/Badge';

/** The age or anniversary reached at `occurrence`. It renders nothing if there is none. */
export function AgeBadge({ occurrence, isOnHero = false }) {
  const { categories, colors } = useAppTheme();
  const ageText = useAgeText(occurrence);
  const age = getAge(occurrence);
  if (age === null) return null;

  const { text, tint } = categories[occurrence.event.category];
  const badgeProps = { label: ageText, isLarge: isOnHero };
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
