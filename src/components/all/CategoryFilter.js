import { ScrollView, StyleSheet } from 'react-native';

import { CATEGORIES } from '../../domain/events/categories';
import { useTranslator } from '../../hooks/useStores';
import { GUTTER } from '../../theme/layout';
import { Chip } from '../common/Chip';
import { CategoryChip } from '../events/CategoryChip';

/** A null `selectedCategory` stands for all categories. */
export function CategoryFilter({ selectedCategory, onSelect }) {
  const { getText } = useTranslator();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={getText('editor.category')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={getText('all.allCategories')}
        isSelected={selectedCategory === null}
        onPress={() => onSelect(null)}
      />
      {CATEGORIES.map((category) => (
        <CategoryChip
          key={category}
          category={category}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12 },
});
