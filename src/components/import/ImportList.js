import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../hooks/useStores';
import { GUTTER } from '../../theme/layout';
import { Banner } from '../common/Banner';
import { MessageState } from '../common/MessageState';
import { SearchField } from '../common/SearchField';
import { VirtualList } from '../common/VirtualList';
import { AddedRow, CandidateRow, ROW_SPACING } from './CandidateRow';
import { ListHeading } from './ListHeading';
import { ProblemRow } from './ProblemRow';

/** Further problems stay collapsed, so that the first candidates remain in view. */
const COLLAPSED_PROBLEM_COUNT = 2;

function createRows(type, items) {
  if (items.length === 0) return [];
  return [
    { type: `${type}Heading`, key: type },
    ...items.map((item) => ({ type, key: `${type}-${item.id}`, item })),
  ];
}

export function ImportList({ source, preview, selection, header }) {
  const { candidates, problems } = preview;
  const { query, newMatches, addedMatches, newCount, isSelected, setCandidatesSelected } =
    selection;
  const { getText } = useTranslator();
  const hasCandidates = candidates.length > 0;
  const isSearching = query !== '';
  const isCollapsible = hasCandidates && problems.length > COLLAPSED_PROBLEM_COUNT;
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = isCollapsible && !isExpanded;
  const listRef = useRef(null);

  function handleQueryChange(text) {
    selection.setQuery(text);
    listRef.current.scrollToTop();
  }

  const rows = useMemo(() => {
    const visibleProblems = isCollapsed ? problems.slice(0, COLLAPSED_PROBLEM_COUNT) : problems;
    return [
      ...createRows('problem', isSearching ? [] : visibleProblems),
      ...createRows('new', newMatches),
      ...createRows('added', addedMatches),
    ];
  }, [addedMatches, isCollapsed, isSearching, newMatches, problems]);

  const rowRenderers = {
    problemHeading: () => (
      <ListHeading
        title={getText(`${source}.skipped`, { count: problems.length })}
        actionLabel={getText(isExpanded ? 'importList.showFewer' : 'importList.showAll')}
        onAction={isCollapsible ? () => setIsExpanded(!isExpanded) : undefined}
      />
    ),
    problem: (problem) => <ProblemRow source={source} problem={problem} />,
    newHeading: () => <SelectionHeading selection={selection} />,
    new: (candidate) => (
      <CandidateRow
        candidate={candidate}
        isSelected={isSelected(candidate)}
        onChange={setCandidatesSelected}
      />
    ),
    addedHeading: () => <ListHeading title={getText('importList.addedHeading')} />,
    added: (candidate) => <AddedRow candidate={candidate} />,
  };

  const notices = (
    <View style={styles.notices}>
      {header}
      {hasCandidates && newCount === 0 && (
        <Banner
          icon="checkmark-done"
          tone="accent"
          title={getText('importList.allAdded')}
          body={getText(`${source}.allAddedBody`)}
        />
      )}
    </View>
  );

  return (
    <>
      {hasCandidates && (
        <View style={styles.search}>
          <SearchField
            label={getText('importList.search')}
            value={query}
            onChangeText={handleQueryChange}
          />
        </View>
      )}
      <VirtualList
        ref={listRef}
        data={rows}
        renderItem={({ item: row }) => rowRenderers[row.type](row.item)}
        ListHeaderComponent={isSearching ? null : notices}
        ListEmptyComponent={NoCandidateMatchState}
      />
    </>
  );
}

/** During a search, its action applies to the matches only. */
function SelectionHeading({ selection }) {
  const { newMatches, newCount, selectedCandidates, isSelected, setCandidatesSelected } = selection;
  const { getText } = useTranslator();
  const areAllSelected = newMatches.every(isSelected);
  return (
    <ListHeading
      title={getText('importList.selected', {
        selectedCount: selectedCandidates.length,
        totalCount: newCount,
      })}
      actionLabel={getText(areAllSelected ? 'importList.deselectAll' : 'importList.selectAll')}
      onAction={() => setCandidatesSelected(newMatches, !areAllSelected)}
    />
  );
}

function NoCandidateMatchState() {
  const { getText } = useTranslator();
  return (
    <MessageState
      icon="search"
      title={getText('importList.noMatchTitle')}
      body={getText('importList.noMatchBody')}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: ROW_SPACING },
  notices: { gap: ROW_SPACING },
});
