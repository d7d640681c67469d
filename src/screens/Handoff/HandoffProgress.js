import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { Card } from '../../components/Card.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/tokens.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useHandoffStatuses } from '../../hooks/useHandoffStatuses.js';
import { t } from '../../i18n/index.js';
import { selectCanRetryReport } from '../../store/selectors/reportSelectors.js';
import { addOfflineReport, generateReports } from '../../store/thunks/reportThunks.js';

function FailureActions({ patientIds }) {
  const dispatch = useDispatch();
  const canRetry = useSelector((state) => patientIds.some((id) => selectCanRetryReport(state, id)));
  const count = patientIds.length;
  useAnnouncement(t('handoff.failedCount', { count }));
  return (
    <>
      <Banner tone="warning" icon="cloud-off-outline">
        {t('handoff.failedCount', { count })}
      </Banner>
      <ButtonRow>
        {canRetry && (
          <Button
            variant="tonal"
            icon="refresh"
            label={t('handoff.retry', { count })}
            onPress={() => dispatch(generateReports(patientIds))}
          />
        )}
        <Button
          variant="tonal"
          label={t('handoff.buildOffline', { count })}
          onPress={() => patientIds.forEach((id) => dispatch(addOfflineReport(id)))}
        />
      </ButtonRow>
    </>
  );
}

export function HandoffProgress({ summaries }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { statuses, readyCount } = useHandoffStatuses(summaries);
  const title = t('handoff.progress', { readyCount, count: summaries.length });
  const isWriting = statuses.includes('writing');
  useAnnouncement(!isWriting && title);

  function listPatientIds(...matchingStatuses) {
    return summaries
      .filter((summary, index) => matchingStatuses.includes(statuses[index]))
      .map(({ patient }) => patient.id);
  }

  const failedIds = listPatientIds('failed');
  const ungeneratedIds = listPatientIds('notGenerated', 'outdated');
  const readableIds = listPatientIds('ready', 'needsReview', 'writing');
  return (
    <Card style={styles.card}>
      <View>
        <Text variant="titleLarge">{title}</Text>
        <Text variant="bodySmall" tone="neutral">
          {t('handoff.advice')}
        </Text>
      </View>
      <ProgressBar label={title} progress={readyCount / summaries.length} />
      {ungeneratedIds.length > 0 && (
        <Button
          icon="creation"
          label={t(readableIds.length > 0 ? 'handoff.generateRest' : 'handoff.generateAll')}
          onPress={() => dispatch(generateReports(ungeneratedIds))}
        />
      )}
      {ungeneratedIds.length === 0 && readableIds.length > 0 && (
        <Button
          icon="account-voice"
          label={t('handoff.giveReport')}
          onPress={() => navigation.navigate('Report', { patientId: summaries[0].patient.id })}
        />
      )}
      {failedIds.length > 0 && <FailureActions patientIds={failedIds} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
