import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState.js';
import { useContentStyle } from '../../components/Screen.js';
import { buildTimeline } from '../../domain/notes/buildTimeline.js';
import { useHeaderCollapse } from '../../hooks/useHeaderCollapse.js';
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
  const contentStyle = useContentStyle();
  const scrollProps = useHeaderCollapse();

  if (items.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="timeline-text-outline"
        title={t('notes.emptyTitle')}
        message={t('notes.emptyMessage')}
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
