import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button.js';
import { formatPatientTitle, joinParts } from '../../components/displayText.js';
import { SheetTextArea } from '../../components/fields/SheetTextArea.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { useCurrentOverlay } from '../../hooks/useOverlay.js';
import { t } from '../../i18n/index.js';
import { selectReport } from '../../store/selectors/reportSelectors.js';
import { reportSectionEdited } from '../../store/slices/reportsSlice.js';

export function SectionEditSheet({ patient, reportId, sectionKey }) {
  const dispatch = useDispatch();
  const { closeOverlay } = useCurrentOverlay();
  const report = useSelector((state) => selectReport(state, patient.id, reportId));
  const section = t(`reports.sections.${sectionKey}`);
  return (
    <Sheet
      title={t('reports.editSection', { section })}
      subtitle={joinParts(formatPatientTitle(patient), t('reports.savesAsYouType'))}
      footer={<Button label={t('common.done')} onPress={() => closeOverlay()} />}
    >
      <SheetTextArea
        autoFocus
        label={section}
        value={report[sectionKey]}
        onChangeText={(text) => dispatch(reportSectionEdited({ report, sectionKey, text }))}
      />
    </Sheet>
  );
}
