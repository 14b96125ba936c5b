import { FlashList } from '@shopify/flash-list';

import { GUTTER } from '../../theme/layout';

// By default FlashList holds the visible rows still, which would hide a new first row.
const SCROLL_ANCHORING = { disabled: true };

/** A `FlashList` within the page gutters. `bottomPadding` keeps the last row clear of overlays. */
export function VirtualList({ bottomPadding = GUTTER, ...props }) {
  return (
    <FlashList
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottomPadding }}
      {...props}
    />
  );
}
