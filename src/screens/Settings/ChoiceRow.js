import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';
import { ActionSheet } from '../../components/overlays/ActionSheet.js';
import { useOpenOverlay } from '../../hooks/useOverlay.js';

/** A setting that shows its value and opens a sheet of `options`, each `{ value, label }`. */
export function ChoiceRow({ icon, title, options, value, onChange }) {
  const openOverlay = useOpenOverlay();
  const actions = options.map((option) => {
    const isSelected = option.value === value;
    return {
      role: 'radio',
      'aria-checked': isSelected,
      icon: isSelected ? 'radiobox-marked' : 'radiobox-blank',
      tone: isSelected ? 'action' : undefined,
      title: option.label,
      onPress: () => onChange(option.value),
    };
  });
  return (
    <ListRow
      hasChevron
      leading={<Icon name={icon} />}
      title={title}
      subtitle={options.find((option) => option.value === value).label}
      onPress={() => openOverlay(<ActionSheet title={title} actions={actions} />)}
    />
  );
}
