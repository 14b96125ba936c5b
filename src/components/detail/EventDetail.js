import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCurrentOccurrence } from '../../hooks/useCurrentOccurrence';
import { useTranslator } from '../../hooks/useStores';
import { GUTTER, SIZES } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { GiftIdeaSection } from '../giftIdeas/GiftIdeaSection';
import { WidgetPinSection } from '../widgets/WidgetPinSection';
import { DateSummary } from './DateSummary';
import { DetailActionBar } from './DetailActionBar';
import { DetailHero } from './DetailHero';
import { DetailTopBar, TOP_BAR_HEIGHT } from './DetailTopBar';
import { ExportActions } from './ExportActions';
import { ReminderSection } from './ReminderSection';

const OPAQUE_BAR_SCROLL_OFFSET = 20;

export function EventDetail({ record, onDelete }) {
  const { event } = record;
  const { getText } = useTranslator();
  const insets = useSafeAreaInsets();
  const occurrence = useCurrentOccurrence(event);
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View style={styles.screen}>
      <DetailTopBar event={event} isOpaque={isScrolled} />
      <KeyboardAwareScrollView
        bottomOffset={SIZES.control}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > OPAQUE_BAR_SCROLL_OFFSET)
        }
      >
        <DetailHero occurrence={occurrence} topPadding={insets.top + TOP_BAR_HEIGHT} />
        <View style={styles.sections}>
          <View style={styles.summary}>
            <DateSummary occurrence={occurrence} />
            <ExportActions occurrence={occurrence} />
          </View>
          <ReminderSection record={record} />
          {event.note !== null && (
            <Section title={getText('editor.note')}>
              <Card>
                <AppText selectable>{event.note}</AppText>
              </Card>
            </Section>
          )}
          <GiftIdeaSection record={record} />
          <WidgetPinSection occurrence={occurrence} />
        </View>
      </KeyboardAwareScrollView>
      <DetailActionBar event={event} onDelete={onDelete} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  sections: { gap: 18, padding: GUTTER },
  summary: { gap: 12 },
});
