import { THEME_SETTINGS } from '../../domain/events/schemas';
import { useTranslator } from '../../hooks/useStores';
import { OptionSettingRow } from './OptionSettingRow';

export function ThemeRow() {
  const { getText } = useTranslator();
  const createOption = (value) => ({ value, label: getText(`settings.themes.${value}`) });
  return (
    <OptionSettingRow
      name="theme"
      icon="moon-outline"
      label={getText('settings.theme')}
      options={THEME_SETTINGS.map(createOption)}
    />
  );
}
