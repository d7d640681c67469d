import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { ListCard } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { ScreenContent } from '../../components/Screen.js';
import { formatDayAndTime } from '../../domain/time/formatTime.js';
import { useNow } from '../../hooks/useNow.js';
import { t } from '../../i18n/index.js';
import { selectReports } from '../../store/selectors/patientSelectors.js';

export function ReportsTab({ patientId }) {
  const navigation = useNavigation();
  const now = useNow();
  const reports = useSelector((state) => selectReports(state, patientId));

  if (reports.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="file-document-outline"
        title={t('reports.emptyTitle')}
        message={t('reports.emptyMessage')}
      />
    );
  }
  return (
    <ScreenContent>
      <ListCard>
        {[...reports].reverse().map((report) => (
          <ListRow
            key={report.id}
            hasChevron
            leading={<IconTile icon="file-document-outline" />}
            title={formatDayAndTime(report.createdAt, now)}
            subtitle={t(`reports.origins.${report.origin}`)}
            onPress={() => navigation.navigate('Report', { patientId, reportId: report.id })}
          />
        ))}
      </ListCard>
    </ScreenContent>
  );
}
