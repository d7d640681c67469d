import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { Card } from '../../components/Card.js';
import { Chip, ChipRow } from '../../components/Chip.js';
import { OutdatedReportBanner } from '../../components/OutdatedReportBanner.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/tokens.js';
import { hasCheckMarks } from '../../domain/sbar/checkMarks.js';
import { formatDayAndTime } from '../../domain/time/formatTime.js';
import { useNow } from '../../hooks/useNow.js';
import { useReportExport } from '../../hooks/useReportExport.js';
import { t } from '../../i18n/index.js';

const ORIGIN_ICONS = { ai: 'creation', offline: 'cellphone' };

export function LatestReportCard({ report, onOpen }) {
  const now = useNow();
  const { copyReport } = useReportExport(report);
  return (
    <Card style={styles.card}>
      <ChipRow>
        <Text variant="titleMedium" style={styles.time}>
          {formatDayAndTime(report.createdAt, now)}
        </Text>
        <Chip
          tone="action"
          icon={ORIGIN_ICONS[report.origin]}
          label={t(`reports.origins.${report.origin}`)}
        />
        {report.edited && <Chip label={t('reports.edited')} />}
        {hasCheckMarks(report) && (
          <Chip tone="warning" icon="help-circle-outline" label={t('reports.needsReview')} />
        )}
      </ChipRow>
      <Text numberOfLines={3}>{report.situation}</Text>
      <OutdatedReportBanner report={report} />
      <ButtonRow>
        <Button variant="tonal" icon="content-copy" label={t('common.copy')} onPress={copyReport} />
        <Button
          variant="tonal"
          icon="file-document-outline"
          label={t('reports.open')}
          onPress={onOpen}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  time: { flexGrow: 1 },
});
