import { useState } from 'react';
import { useStore } from 'react-redux';

import { t } from '../../i18n/index.js';
import { selectUnfinishedWork } from '../../store/selectors/unfinishedWorkSelectors.js';
import { Banner } from '../Banner.js';
import { preventLineBreaks } from '../displayText.js';
import { TextSpan } from '../Text.js';

const BANNER_PROPS = {
  report: { tone: 'warning', icon: 'file-alert-outline' },
  urgentTask: { tone: 'urgent', icon: 'alert' },
  voiceNote: { tone: 'warning', icon: 'microphone' },
  quickNote: { tone: 'action', icon: 'note-text-outline' },
};

function formatPatients(patients) {
  return patients
    .map(({ bed, alias }) => preventLineBreaks(t('patients.shortTitle', { bed, alias })))
    .join(', ');
}

/** What ending the active shift leaves unfinished, as of when the question was asked. */
export function UnfinishedWork() {
  const store = useStore();
  const [patientsByKind] = useState(() => selectUnfinishedWork(store.getState()));
  return Object.entries(patientsByKind)
    .filter(([, patients]) => patients.length > 0)
    .map(([kind, patients]) => (
      <Banner key={kind} {...BANNER_PROPS[kind]}>
        <TextSpan weight="semibold">{t(`shifts.unfinished.${kind}`)}</TextSpan>{' '}
        {formatPatients(patients)}
      </Banner>
    ));
}
