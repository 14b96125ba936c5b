import { useTranslator } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { Chip } from '../common/Chip';

export function CategoryChip({ category, isSelected, onPress }) {
  const { icon, base, onPrimary } = useTheme().categories[category];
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
