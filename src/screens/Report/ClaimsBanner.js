import { memo } from 'react';

import { Banner } from '../../components/Banner.js';
import { TextSpan } from '../../components/Text.js';
import { SECTION_KEYS } from '../../domain/sbar/sections.js';
import { useOpenOverlay } from '../../hooks/useOverlay.js';
import { useIsPatientEditable } from '../../hooks/usePatientRecord.js';
import { t } from '../../i18n/index.js';
import { listReportMarks } from './listReportMarks.js';
import { ReviewSheet } from './ReviewSheet.js';
import { SourcesSheet } from './SourcesSheet.js';

function listClaims(report, matchClaims) {
  return SECTION_KEYS.flatMap((sectionKey) => {
    const text = report[sectionKey];
    return matchClaims(text).map((claim) => ({
      ...claim,
      text: text.slice(claim.startIndex, claim.endIndex),
    }));
  });
}

/** The result of checking the report against the record. */
export const ClaimsBanner = memo(function ClaimsBanner({ report, patient, matchClaims }) {
  const openOverlay = useOpenOverlay();
  const isEditable = useIsPatientEditable(patient.id);
  const marks = listReportMarks(report);
  const claims = listClaims(report, matchClaims);
  const sourcesAction = {
    actionLabel: t('reports.sources'),
    onPress: () => openOverlay(<SourcesSheet patient={patient} claims={claims} />),
  };
  const reviewAction = {
    actionLabel: t('reports.review'),
    onPress: () =>
      openOverlay(
        <ReviewSheet
          patient={patient}
          reportId={report.id}
          onOpenSources={sourcesAction.onPress}
        />,
      ),
  };

  return marks.length > 0 ? (
    <Banner
      tone="warning"
      icon="help-circle-outline"
      numberOfLines={2}
      {...(isEditable ? reviewAction : sourcesAction)}
    >
      <TextSpan weight="semibold">{t('reports.unsupported', { count: marks.length })}</TextSpan>{' '}
      {marks.map(({ claimText }) => claimText).join(', ')}
    </Banner>
  ) : (
    <Banner tone="action" icon="text-box-check-outline" {...sourcesAction}>
      {claims.every(({ source }) => source) && `${t('reports.numbersFound')}\n`}
      {t('reports.readBeforeSharing')}
    </Banner>
  );
});
