import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card.js';
import { Chip, ChipRow } from '../../components/Chip.js';
import { formatPatientTitle, joinParts } from '../../components/displayText.js';
import { ListSheet } from '../../components/overlays/Sheet.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/tokens.js';
import { formatEventTime } from '../../domain/time/formatTime.js';
import { useNow } from '../../hooks/useNow.js';
import { t } from '../../i18n/index.js';

function getClaimTone({ source, isCritical }) {
  if (!source) return 'warning';
  return isCritical ? 'urgent' : 'action';
}

function SourceCard({ claims, now }) {
  const [{ source }] = claims;
  const caption = source
    ? joinParts(
        t(`reports.sourceKinds.${source.kind}`),
        source.time && formatEventTime(source.time, now),
      )
    : t('reports.noSource');
  return (
    <Card accessible tone={source ? undefined : 'warning'} style={styles.card}>
      <ChipRow>
        {uniqBy(claims, 'text').map((claim) => (
          <Chip key={claim.text} label={claim.text} tone={getClaimTone(claim)} />
        ))}
      </ChipRow>
      <Text variant="labelMedium" tone="neutral">
        {caption}
      </Text>
      {source && <Text variant="bodySmall">{source.text}</Text>}
    </Card>
  );
}

/** Each claim of the report beside the entry that holds it. Unsupported claims come first. */
export function SourcesSheet({ patient, claims }) {
  const now = useNow();
  const claimsBySource = groupBy(
    sortBy(claims, ({ source }) => source !== null),
    ({ source }) => JSON.stringify(source),
  );
  return (
    <ListSheet
      title={t('reports.sources')}
      subtitle={formatPatientTitle(patient)}
      data={Object.keys(claimsBySource)}
      keyExtractor={(sourceKey) => sourceKey}
      renderItem={({ item: sourceKey }) => (
        <SourceCard claims={claimsBySource[sourceKey]} now={now} />
      )}
      ListHeaderComponent={
        <Text variant="bodySmall" tone="neutral">
          {t('reports.sourcesExplanation')}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: SPACING.md },
});
