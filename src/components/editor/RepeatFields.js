import { memo } from 'react';

import { setFormRepeat } from '../../domain/editor/eventForm';
import { INTERVAL_UNITS, REPEATS } from '../../domain/events/schemas';
import { useTranslator } from '../../hooks/useStores';
import { Chip, ChipGroup } from '../common/Chip';
import { NumberCard } from './NumberCard';

export const RepeatFields = memo(function RepeatFields({ form, onChange, invalidFields }) {
  const { getText } = useTranslator();
  return (
    <>
      <ChipGroup>
        {REPEATS.map((repeat) => (
          <Chip
            key={repeat}
            label={getText(`editor.repeatOption.${repeat}`)}
            isSelected={repeat === form.repeat}
            onPress={() => onChange(setFormRepeat(form, repeat))}
          />
        ))}
      </ChipGroup>
      {form.repeat === 'custom' && (
        <NumberCard
          label={getText('editor.repeatEvery')}
          value={form.intervalText}
          onChangeText={(intervalText) => onChange({ ...form, intervalText })}
          field="intervalN"
          invalidFields={invalidFields}
        >
          <ChipGroup>
            {INTERVAL_UNITS.map((intervalUnit) => (
              <Chip
                key={intervalUnit}
                label={getText(`editor.intervalUnit.${intervalUnit}`)}
                isSelected={intervalUnit === form.intervalUnit}
                onPress={() => onChange({ ...form, intervalUnit })}
              />
            ))}
          </ChipGroup>
        </NumberCard>
      )}
    </>
  );
});
