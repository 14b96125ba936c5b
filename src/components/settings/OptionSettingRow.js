import { useState } from 'react';

import { useSetting } from '../../hooks/useSetting';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';

/** Shows the setting `name`, and opens an `OptionSheet` with `options` and `children`. */
export function OptionSettingRow({ name, icon, label, options, children }) {
  const [value, saveValue] = useSetting(name);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={options.find((option) => option.value === value).label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={label}
        options={options}
        selectedValue={value}
        onSelect={saveValue}
        onClose={() => setIsSheetVisible(false)}
      >
        {children}
      </OptionSheet>
    </>
  );
}
