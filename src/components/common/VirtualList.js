import { FlashList } from '@shopify/flash-list';

import { GUTTER } from '../../theme/layout';

// By default FlashList holds the visible rows still, which would hide a new first row.
const SCROLL_ANCHORING = { disabled: true };

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

/**
 * A `FlashList` within the page gutters. By default it reads each row's `key` and optional `type`.
 * `bottomPadding` keeps the last row clear of overlays.
 */
export function VirtualList({ bottomPadding = GUTTER, ...props }) {
  return (
    <FlashList
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottomPadding }}
      {...props}
    />
  );
}
