import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useFilteredAgenda } from '../../hooks/useFilteredAgenda';
import { usePinnedEvent } from '../../hooks/usePinnedEvent';
import { useDeviceStore, useTranslator } from '../../hooks/useStores';
import { formatOccurrenceDate, selectShortDateFormat } from '../../i18n/eventText';
import { GUTTER, RADII } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { KeyboardSafeView } from '../common/KeyboardSafeView';
import { MessageState } from '../common/MessageState';
import { OptionRow } from '../common/OptionRow';
import { SearchField } from '../common/SearchField';
import { VirtualList } from '../common/VirtualList';

/** A searchable single choice between the nearest event and each upcoming one. */
export function WidgetEventChooser() {
  const { getText } = useTranslator();
  const insets = useSafeAreaInsets();
  const [pinnedEvent, savePinnedEventId] = usePinnedEvent();
  const [query, setQuery] = useState('');
  const { upcoming } = useFilteredAgenda(useMemo(() => ({ query, category: null }), [query]));
  const listRef = useRef(null);

  function changeQuery(text) {
    setQuery(text);
    listRef.current.scrollToTop({ animated: false });
  }

  function renderOption({ item: occurrence }) {
    return (
      <EventOption
        occurrence={occurrence}
        isSelected={occurrence.event === pinnedEvent}
        onPress={() => savePinnedEventId(occurrence.event.id)}
      />
    );
  }

  return (
    <KeyboardSafeView>
      <View style={styles.search}>
        <SearchField label={getText('all.search')} value={query} onChangeText={changeQuery} />
      </View>
      <VirtualList
        ref={listRef}
        data={upcoming}
        renderItem={renderOption}
        keyExtractor={({ event }) => event.id}
        ListHeaderComponent={
          query === '' ? (
            <ChooserHeader
              isNearestSelected={pinnedEvent === null}
              onSelectNearest={() => savePinnedEventId(null)}
            />
          ) : null
        }
        ListEmptyComponent={
          <MessageState
            icon="search-outline"
            title={getText('all.noMatchTitle')}
            body={getText('widget.noMatchBody')}
          />
        }
        bottomPadding={insets.bottom + GUTTER}
      />
    </KeyboardSafeView>
  );
}

function ChooserHeader({ isNearestSelected, onSelectNearest }) {
  const { colors } = useAppTheme();
  const { getText } = useTranslator();
  return (
    <>
      <AppText variant="small" color={colors.secondaryText} style={styles.intro}>
        {getText('widget.intro')}
      </AppText>
      <OptionCard
        label={getText('widget.nearest')}
        caption={getText('widget.nearestCaption')}
        isSelected={isNearestSelected}
        onPress={onSelectNearest}
      />
    </>
  );
}

function EventOption({ occurrence, ...props }) {
  const translator = useTranslator();
  const dateFormat = useDeviceStore(({ today }) => selectShortDateFormat(occurrence.date, today));
  return (
    <OptionCard
      label={occurrence.event.title}
      caption={formatOccurrenceDate(translator, occurrence, dateFormat)}
      {...props}
    />
  );
}

function OptionCard(props) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <OptionRow {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: 12 },
  intro: { paddingHorizontal: 4, paddingBottom: 12 },
  card: { marginBottom: 8, borderRadius: RADII.input, borderWidth: 1 },
});
