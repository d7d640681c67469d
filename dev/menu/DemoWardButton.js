import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../src/components/Button.js';
import { selectActiveShift } from '../../src/store/selectors/shiftSelectors.js';
import { loadDemoWard } from '../demo/loadDemoWard.js';

export function DemoWardButton({ onLoad }) {
  const dispatch = useDispatch();
  const activeShift = useSelector(selectActiveShift);

  function handlePress() {
    dispatch(loadDemoWard(new Date()));
    onLoad();
  }

  return (
    <Button
      variant="tonal"
      icon="account-multiple-plus-outline"
      label={activeShift ? 'Add demo ward to this shift' : 'Load demo ward'}
      onPress={handlePress}
    />
  );
}
