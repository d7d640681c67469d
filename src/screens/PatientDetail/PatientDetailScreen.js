import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { DeletedRecordScreen } from '../../components/DeletedRecordScreen.js';
import { Screen } from '../../components/Screen.js';
import { SetTabScrolledContext } from '../../hooks/useHeaderCollapse.js';
import { usePatientRecord } from '../../hooks/usePatientRecord.js';
import { useUndoScope } from '../../hooks/useToast.js';
import { PatientHeader } from './PatientHeader.js';

const MAX_SHORT_SCREEN_HEIGHT = 740;

/** The patient's header above `children`, the tab navigator. */
export function PatientDetailScreen({ patientId, children }) {
  const record = usePatientRecord(patientId);
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [isTabScrolled, setIsTabScrolled] = useState(false);
  const isShortScreen = height / fontScale <= MAX_SHORT_SCREEN_HEIGHT;
  useUndoScope();

  if (!record) return <DeletedRecordScreen />;
  return (
    <Screen background="surface">
      <PatientHeader
        record={record}
        isCollapsed={isKeyboardVisible || (isShortScreen && isTabScrolled)}
      />
      <SetTabScrolledContext value={setIsTabScrolled}>{children}</SetTabScrolledContext>
    </Screen>
  );
}
