import { StyleSheet, View } from 'react-native';

import { getAge } from '../../domain/dates/age';
import { useAgeText } from '../../hooks/useAgeText';
import { useAppTheme } from '../../hooks/useAppTheme';
import { RADII } from '../../theme/layout';
import { Icon } from '../common/Icon';
import { ShareCardText } from './ShareCardText';

/** The age badge at the scale of `unit`. It renders nothing if `occurrence` has no age. */
export function ShareCardBadge({ occurrence, unit }) {
  const { colors } = useAppTheme();
  const ageText = useAgeText(occurrence);
  const age = getAge(occurrence);
  if (age === null) return null;

  const color = age.isMilestone ? colors.onMilestone : colors.onHero;
  return (
    <View
      style={[
        styles.badge,
        {
          backgroundColor: age.isMilestone ? colors.milestone : colors.heroBadge,
          gap: 4 * unit,
          marginBottom: 10 * unit,
          paddingHorizontal: 12 * unit,
          paddingVertical: 5 * unit,
        },
      ]}
    >
      {age.isMilestone && <Icon name="sparkles" size={13 * unit} color={color} />}
      <ShareCardText variant="smallStrong" unit={unit} color={color}>
        {ageText}
      </ShareCardText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
  },
});
