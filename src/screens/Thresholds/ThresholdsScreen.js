import upperFirst from 'lodash/upperFirst.js';
import { useSelector } from 'react-redux';

import { Banner } from '../../components/Banner.js';
import { Card, ListCard } from '../../components/Card.js';
import { getMeasureUnit } from '../../components/displayText.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen, ScreenContent } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { formatReadingValue } from '../../domain/vitals/formatReading.js';
import { MEASURES } from '../../domain/vitals/measures.js';
import { t } from '../../i18n/index.js';
import { selectTempUnit } from '../../store/selectors/settingsSelectors.js';

function formatThresholds(fieldName, critical, tempUnit) {
  const phrases = Object.entries(critical)
    .filter(([, threshold]) => threshold)
    .map(([direction, { limit, isInclusive }]) =>
      t(`settings.limits.${direction}.${isInclusive ? 'inclusive' : 'exclusive'}`, {
        limit:
          fieldName === 'tempC'
            ? formatReadingValue({ measure: 'tempC', value: limit }, tempUnit)
            : limit,
      }),
    );
  return upperFirst(phrases.join(t('settings.limitSeparator')));
}

export function ThresholdsScreen() {
  const tempUnit = useSelector(selectTempUnit);
  return (
    <Screen>
      <ScreenHeader title={t('settings.thresholds')} />
      <ScreenContent>
        <Banner tone="action" icon="information-outline">
          {t('settings.thresholdsScope')}
        </Banner>
        <SectionHeader title={t('settings.urgentVitals')} />
        <ListCard>
          {Object.entries(MEASURES).flatMap(([measure, { fields }]) =>
            Object.entries(fields).map(([fieldName, { critical }]) => (
              <ListRow
                key={fieldName}
                accessible
                title={t(`settings.fields.${fieldName}`)}
                subtitle={formatThresholds(fieldName, critical, tempUnit)}
                status={
                  <Text variant="bodySmall" tone="neutral">
                    {getMeasureUnit(measure, tempUnit)}
                  </Text>
                }
              />
            )),
          )}
        </ListCard>
        <SectionHeader title={t('settings.urgentNotes')} />
        <Card>
          <Text>{t('settings.urgentNotesExplanation')}</Text>
          <Text tone="neutral">{t('settings.urgentNotesLimit')}</Text>
        </Card>
      </ScreenContent>
    </Screen>
  );
}
