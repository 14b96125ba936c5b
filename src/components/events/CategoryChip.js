import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslator } from '../../hooks/useStores';
import { Chip } from '../common/Chip';

export function CategoryChip({ category, isSelected, onPress }) {
  const { icon, base, onPrimary } = useAppTheme().categories[category];
  const { getText } = useTranslator();
  return (
    <Chip
      label={getText(`category.${category}`)}
      icon={icon}
      iconColor={isSelected ? onPrimary : base}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
