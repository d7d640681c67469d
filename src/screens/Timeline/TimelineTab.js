import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';

import { EmptyTab } from '../../components/EmptyTab.js';
import { useContentStyle } from '../../components/Screen.js';
import { buildTimeline } from '../../domain/notes/buildTimeline.js';
import { useHeaderCollapse } from '../../hooks/useHeaderCollapse.js';
import { useIsPatientEditable } from '../../hooks/usePatientRecord.js';
import { t } from '../../i18n/index.js';
import { selectNotes, selectVitals } from '../../store/selectors/patientSelectors.js';
import { TimelineItem } from './TimelineItem.js';

function renderItem({ item }) {
  return <TimelineItem item={item} />;
}

export function TimelineTab({ patientId }) {
  const notes = useSelector((state) => selectNotes(state, patientId));
  const vitals = useSelector((state) => selectVitals(state, patientId));
  const items = useMemo(() => buildTimeline({ notes, vitals }), [notes, vitals]);
  const isEditable = useIsPatientEditable(patientId);
  const contentStyle = useContentStyle();
  const scrollProps = useHeaderCollapse();

  if (items.length === 0) {
    return (
      <EmptyTab
        icon="timeline-text-outline"
        title={t('notes.emptyTitle')}
        message={t('notes.emptyMessage')}
        isEditable={isEditable}
      />
    );
  }
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      initialNumToRender={6}
      windowSize={7}
      contentContainerStyle={contentStyle}
      {...scrollProps}
    />
  );
}
