import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslator } from '../../hooks/useStores';
import { formatOccurrenceDate, formatRepeat } from '../../i18n/eventText';
import { RADII } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { CategoryTile } from '../events/CategoryTile';

export const ROW_SPACING = 8;
export const AVATAR_SIZE = 44;

export const CandidateRow = memo(function CandidateRow({ candidate, isSelected, onChange }) {
  const { colors } = useAppTheme();
  const caption = formatCaption(useTranslator(), candidate);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${candidate.input.title}, ${caption}`}
      onPress={() => onChange([candidate], !isSelected)}
      style={styles.row}
    >
      <CandidateCard
        input={candidate.input}
        caption={caption}
        accessory={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={28}
            color={isSelected ? colors.primary : colors.secondaryText}
          />
        }
      />
    </Touchable>
  );
});

/** A disabled checkbox. A disabled `Touchable` would fade the text below the minimum contrast. */
export const AddedRow = memo(function AddedRow({ candidate }) {
  const { colors, isLargeText } = useAppTheme();
  const translator = useTranslator();
  const caption = formatCaption(translator, candidate);
  const label = translator.getText('importList.added');
  const badge = (
    <Badge
      icon="checkmark"
      label={label}
      color={colors.success}
      backgroundColor={colors.background}
    />
  );
  return (
    <View
      accessible
      role="checkbox"
      aria-checked
      aria-disabled
      aria-label={`${candidate.input.title}, ${caption}, ${label}`}
      style={styles.row}
    >
      <CandidateCard input={candidate.input} caption={caption} accessory={!isLargeText && badge}>
        {isLargeText && <View style={styles.badgeLine}>{badge}</View>}
      </CandidateCard>
    </View>
  );
});

/** A contact's birthday is always yearly, so only a row of a file shows its repeat. */
function formatCaption(translator, { input, hasYear }) {
  const occurrence = { event: input, date: input.date };
  const date = formatOccurrenceDate(translator, occurrence, hasYear ? 'dayWithYear' : 'day');
  if (input.contactId !== null) return date;
  return translator.getText('importList.dateAndRepeat', {
    date,
    repeat: formatRepeat(translator, input),
  });
}

function CandidateCard({ input, caption, accessory, children }) {
  const { colors, isLargeText } = useAppTheme();
  return (
    <Card style={styles.card}>
      {!isLargeText && <CandidateAvatar input={input} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{input.title}</AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {caption}
        </AppText>
        {children}
      </View>
      {accessory}
    </Card>
  );
}

function CandidateAvatar({ input }) {
  const { colors } = useAppTheme();
  if (input.contactId === null) {
    return <CategoryTile category={input.category} size={AVATAR_SIZE} />;
  }

  const [initial] = input.title;
  return (
    <View style={[styles.avatar, { backgroundColor: colors.accentTint }]}>
      <AppText variant="heading" color={colors.accent} align="center">
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: ROW_SPACING },
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  texts: { flex: 1 },
  badgeLine: { flexDirection: 'row', marginTop: 4 },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
