import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Banner } from '../../components/Banner.js';
import { ListCard } from '../../components/Card.js';
import { joinParts } from '../../components/displayText.js';
import { EmptyTab } from '../../components/EmptyTab.js';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { ScreenContent } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { formatDayAndTime } from '../../domain/time/formatTime.js';
import { useGenerateReport } from '../../hooks/useGenerateReport.js';
import { useHeaderCollapse } from '../../hooks/useHeaderCollapse.js';
import { useNow } from '../../hooks/useNow.js';
import { useIsPatientEditable } from '../../hooks/usePatientRecord.js';
import { t } from '../../i18n/index.js';
import { selectReports } from '../../store/selectors/patientSelectors.js';
import { selectReportRequest } from '../../store/selectors/reportSelectors.js';
import { LatestReportCard } from './LatestReportCard.js';

const REQUEST_BANNER_PROPS = {
  pending: { tone: 'action', icon: 'creation', children: t('reports.writing') },
  failed: { tone: 'warning', icon: 'cloud-off-outline', children: t('reports.lastRequestFailed') },
};

export function ReportsTab({ patientId }) {
  const navigation = useNavigation();
  const now = useNow();
  const scrollProps = useHeaderCollapse();
  const isEditable = useIsPatientEditable(patientId);
  const buildOfflineDraft = useGenerateReport(patientId, { isOffline: true });
  const request = useSelector((state) => selectReportRequest(state, patientId));
  const reports = useSelector((state) => selectReports(state, patientId));
  const [latestReport, ...earlierReports] = [...reports].reverse();
  const offlineAction = isEditable && {
    label: t('reports.buildOffline'),
    onPress: buildOfflineDraft,
  };

  function openReport(reportId) {
    navigation.navigate('Report', { patientId, reportId });
  }

  if (!latestReport && !request) {
    return (
      <EmptyTab
        icon="file-document-outline"
        title={t('reports.emptyTitle')}
        message={t('reports.emptyMessage')}
        action={offlineAction}
        isEditable={isEditable}
      />
    );
  }
  return (
    <ScreenContent {...scrollProps}>
      {request && (
        <Banner
          {...REQUEST_BANNER_PROPS[request.status]}
          actionLabel={t('reports.open')}
          onPress={() => openReport()}
        />
      )}
      {latestReport && (
        <>
          <SectionHeader title={t('reports.latest')} action={offlineAction} />
          <LatestReportCard report={latestReport} onOpen={() => openReport(latestReport.id)} />
        </>
      )}
      {earlierReports.length > 0 && (
        <>
          <SectionHeader title={t('reports.earlier')} />
          <ListCard>
            {earlierReports.map((report) => (
              <ListRow
                key={report.id}
                hasChevron
                leading={<IconTile icon="file-document-outline" />}
                title={formatDayAndTime(report.createdAt, now)}
                subtitle={joinParts(
                  t(`reports.origins.${report.origin}`),
                  report.edited && t('reports.edited'),
                )}
                onPress={() => openReport(report.id)}
              />
            ))}
          </ListCard>
        </>
      )}
    </ScreenContent>
  );
}
