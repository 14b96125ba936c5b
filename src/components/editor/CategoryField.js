import { memo } from 'react';

import { setFormCategory } from '../../domain/editor/eventForm';
import { CATEGORIES } from '../../domain/events/categories';
import { useDeviceStore } from '../../hooks/useStores';
import { ChipGroup } from '../common/Chip';
import { CategoryChip } from '../events/CategoryChip';

export const CategoryField = memo(function CategoryField({ form, onChange }) {
  const today = useDeviceStore((state) => state.today);
  return (
    <ChipGroup>
      {CATEGORIES.map((category) => (
        <CategoryChip
          key={category}
          category={category}
          isSelected={category === form.category}
          onPress={() => onChange(setFormCategory(form, category, today))}
        />
      ))}
    </ChipGroup>
  );
});
