import { StyleSheet } from 'react-native';

import { LANGUAGE_SETTINGS } from '../../domain/events/schemas';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDeviceStore, useTranslator } from '../../hooks/useStores';
import { GUTTER } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { OptionSettingRow } from './OptionSettingRow';

/** Never translated, so that a user can leave a language that they cannot read. */
const NATIVE_LANGUAGE_NAMES = { en: 'English', ar: 'العربية', ckb: 'کوردیی سۆرانی' };

export function LanguageRow() {
  const { colors } = useAppTheme();
  const { getText, language } = useTranslator();
  const systemLanguage = useDeviceStore((state) => state.systemLanguage);

  function createOption(value) {
    const translatedName = getText(`settings.languages.${value}`);
    if (value === 'system') {
      return { value, label: translatedName, caption: NATIVE_LANGUAGE_NAMES[systemLanguage] };
    }
    const caption = value === language ? null : translatedName;
    return { value, label: NATIVE_LANGUAGE_NAMES[value], caption };
  }

  return (
    <OptionSettingRow
      name="language"
      icon="language-outline"
      label={getText('settings.language')}
      options={LANGUAGE_SETTINGS.map(createOption)}
    >
      <AppText variant="caption" color={colors.secondaryText} style={styles.note}>
        {getText('settings.languageNote')}
      </AppText>
    </OptionSettingRow>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: GUTTER, paddingTop: 12 },
});
