import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch } from 'react-redux';

import { BottomBar } from '../../components/BottomBar.js';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { Card } from '../../components/Card.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { ScreenContent } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { SECTION_KEYS } from '../../domain/sbar/sections.js';
import { listOpenTasks } from '../../domain/tasks/listOpenTasks.js';
import { t } from '../../i18n/index.js';
import { addOfflineReport, cancelReportRequest } from '../../store/thunks/reportThunks.js';
import { SectionCard } from './SectionCard.js';

const SKELETON_LINE_WIDTHS = ['100%', '92%', '58%'];

function describeSources({ notes, vitals, medications, tasks }) {
  return t('reports.writingFrom', {
    notes: t('reports.noteCount', { count: notes.length }),
    vitals: t('reports.vitalsCount', { count: vitals.length }),
    medications: t('reports.medicationCount', { count: medications.length }),
    tasks: t('reports.taskCount', { count: listOpenTasks(tasks).length }),
  });
}

export function ReportProgress({ record }) {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const patientId = record.patient.id;

  function cancelRequest() {
    navigation.goBack();
    dispatch(cancelReportRequest(patientId));
  }

  return (
    <>
      <ScreenContent>
        <Card>
          <Text variant="titleMedium">{t('reports.writing')}</Text>
          <ProgressBar label={t('reports.writing')} />
          <Text variant="bodySmall" tone="neutral">
            {describeSources(record)}
          </Text>
        </Card>
        {SECTION_KEYS.map((sectionKey) => (
          <SectionCard key={sectionKey} sectionKey={sectionKey}>
            {SKELETON_LINE_WIDTHS.map((width) => (
              <View
                key={width}
                style={[styles.skeletonLine, { width, backgroundColor: colors.surfaceVariant }]}
              />
            ))}
          </SectionCard>
        ))}
      </ScreenContent>
      <BottomBar>
        <ButtonRow>
          <Button variant="outlined" label={t('common.cancel')} onPress={cancelRequest} />
          <Button
            variant="tonal"
            label={t('reports.buildOffline')}
            onPress={() => dispatch(addOfflineReport(patientId))}
          />
        </ButtonRow>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  skeletonLine: { height: 12, borderRadius: 6 },
});
