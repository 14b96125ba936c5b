import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createAllRows } from '../../domain/lists/eventSearch';
import { useFilteredAgenda } from '../../hooks/useFilteredAgenda';
import { useTranslator } from '../../hooks/useStores';
import { useTabListRef } from '../../hooks/useTabListRef';
import { GUTTER } from '../../theme/layout';
import { KeyboardSafeView } from '../common/KeyboardSafeView';
import { SearchField } from '../common/SearchField';
import { SectionLabel } from '../common/Section';
import { VirtualList } from '../common/VirtualList';
import { ADD_BUTTON_CLEARANCE, AddEventButton } from '../events/AddEventButton';
import { EventCard } from '../events/EventCard';
import { CategoryFilter } from './CategoryFilter';
import { NoMatchState } from './NoMatchState';

const EMPTY_FILTER = { query: '', category: null };

export function SearchableEventList() {
  const { getText } = useTranslator();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const agenda = useFilteredAgenda(filter);
  const rows = useMemo(() => createAllRows(agenda), [agenda]);
  const listRef = useTabListRef(filter);

  return (
    <KeyboardSafeView>
      <View style={styles.search}>
        <SearchField
          label={getText('all.search')}
          value={filter.query}
          onChangeText={(query) => setFilter({ ...filter, query })}
        />
      </View>
      <CategoryFilter
        selectedCategory={filter.category}
        onSelect={(category) => setFilter({ ...filter, category })}
      />
      {rows.length === 0 ? (
        <NoMatchState onClear={() => setFilter(EMPTY_FILTER)} />
      ) : (
        <VirtualList
          ref={listRef}
          data={rows}
          renderItem={renderRow}
          bottomPadding={ADD_BUTTON_CLEARANCE}
        />
      )}
      {rows.length > 0 && <AddEventButton />}
    </KeyboardSafeView>
  );
}

function renderRow({ item: row }) {
  if (row.type === 'section') return <SectionHeader sectionName={row.sectionName} />;
  return <EventCard occurrence={row.occurrence} />;
}

function SectionHeader({ sectionName }) {
  const { getText } = useTranslator();
  return <SectionLabel style={styles.sectionHeader}>{getText(`tabs.${sectionName}`)}</SectionLabel>;
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER },
  sectionHeader: { paddingTop: 6, paddingBottom: 8 },
});
