import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { TextField } from './TextField.js';

// The status bar, and a sheet's header and footer.
const SHEET_FRAME_HEIGHT = 250;

/** A sheet's multiline field. It scrolls inside the height above the keyboard, so the caret stays in view. */
export function SheetTextArea(textFieldProps) {
  const frame = useSafeAreaFrame();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const maxHeight = frame.height - keyboardHeight - SHEET_FRAME_HEIGHT;
  return <TextField multiline inputStyle={{ maxHeight }} {...textFieldProps} />;
}
