import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLocalDate, getLocalTime } from '../../domain/dates/localTime';
import { useTranslator } from '../../hooks/useStores';
import { Banner } from '../common/Banner';
import { SectionLabel } from '../common/Section';
import { VirtualList } from '../common/VirtualList';
import { ChangeRow } from './ChangeRow';
import { ContentCounts } from './ContentCounts';
import { PreferenceChanges } from './PreferenceChanges';

/** Updates come first, because they are the only changes that replace anything. */
const CHANGE_KINDS = ['updated', 'undeleted', 'added'];

function createListItems(changes) {
  return CHANGE_KINDS.flatMap((kind) => {
    const items = changes
      .filter((change) => change.kind === kind)
      .map((change) => ({ type: 'change', key: `event/${change.record.event.id}`, change }));
    if (items.length === 0) return [];
    return [{ type: 'heading', key: kind, count: items.length }, ...items];
  });
}

/** Lists everything that `plan` adds or changes. */
export const RestorePreview = memo(function RestorePreview({ backup, plan }) {
  const { getText, formatDate, formatTime } = useTranslator();

  const header = (
    <View style={styles.header}>
      <Banner
        tone="accent"
        icon="archive-outline"
        title={getText('restore.createdAt', {
          date: formatDate(getLocalDate(backup.createdAt), 'dayWithYear'),
          time: formatTime(getLocalTime(backup.createdAt)),
        })}
        body={getText('restore.mergeNote')}
      />
      <ContentCounts records={backup.records} />
      <PreferenceChanges backup={backup} preferences={plan.preferences} />
    </View>
  );

  function renderItem({ item }) {
    if (item.type === 'change') return <ChangeRow change={item.change} />;
    return (
      <SectionLabel style={styles.heading}>
        {getText(`restore.sections.${item.key}`, { eventCount: item.count })}
      </SectionLabel>
    );
  }

  return (
    <VirtualList
      data={createListItems(plan.changes)}
      renderItem={renderItem}
      ListHeaderComponent={header}
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: 8, marginBottom: 8 },
  heading: { marginTop: 10, marginBottom: 8 },
});
