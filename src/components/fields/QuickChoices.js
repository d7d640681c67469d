import { useFormContext, useWatch } from 'react-hook-form';

import { ChipButton, ChipRow } from '../Chip.js';

/** Chips that fill the form's text field `name` with a common value. */
export function QuickChoices({ name, choices }) {
  const { setValue } = useFormContext();
  const value = useWatch({ name }).trim().toLowerCase();
  return (
    <ChipRow>
      {choices.map((choice) => {
        const isSelected = choice.toLowerCase() === value;
        return (
          <ChipButton
            key={choice}
            label={choice}
            aria-selected={isSelected}
            icon={isSelected ? 'check' : undefined}
            tone={isSelected ? 'action' : 'neutral'}
            onPress={() => setValue(name, choice, { shouldDirty: true, shouldValidate: true })}
          />
        );
      })}
    </ChipRow>
  );
}
