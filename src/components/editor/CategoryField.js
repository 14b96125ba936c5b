import { memo } from 'react';

import { CATEGORIES } from '../../domain/categories';
import { setFormCategory } from '../../domain/eventForm';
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
