import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card.js';
import { OutdatedReportBanner } from '../../components/OutdatedReportBanner.js';
import { useContentStyle } from '../../components/Screen.js';
import { SPACING } from '../../constants/tokens.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { ClaimsBanner } from './ClaimsBanner.js';
import { listReportRows } from './listReportRows.js';
import { SectionCard } from './SectionCard.js';
import { SectionLine } from './SectionLine.js';

// Enough one-line rows to fill a tall phone.
const INITIAL_ROW_COUNT = 25;
const LINE_GAP = 6;

/** One line in its part of the section's card. The first row of a section has the heading. */
const ReportRow = memo(function ReportRow({ row, sectionClaims, onEditSection }) {
  const { sectionKey, line, startIndex, isFirst, isLast } = row;
  const cardProps = {
    hasOpenBottom: !isLast,
    style: [isFirst ? styles.topMargin : styles.openTop, !isLast && styles.openBottom],
  };
  const content = <SectionLine line={line} startIndex={startIndex} sectionClaims={sectionClaims} />;
  return isFirst ? (
    <SectionCard
      sectionKey={sectionKey}
      onEdit={onEditSection && (() => onEditSection(sectionKey))}
      {...cardProps}
    >
      {content}
    </SectionCard>
  ) : (
    <Card hasOpenTop {...cardProps}>
      {content}
    </Card>
  );
});

/** The banners and the sections. Without `onEditSection` the sections have no Edit button. */
export const ReportContent = memo(function ReportContent({
  report,
  patient,
  matchClaims,
  onEditSection,
}) {
  const isLargeText = useIsLargeText();
  const contentStyle = useContentStyle();

  function renderRow({ item }) {
    const sectionClaims = matchClaims(report[item.sectionKey]);
    return <ReportRow row={item} sectionClaims={sectionClaims} onEditSection={onEditSection} />;
  }

  // With large text the banner scrolls, because pinning it would leave no room for the report.
  const claimsBanner = <ClaimsBanner report={report} patient={patient} matchClaims={matchClaims} />;

  return (
    <>
      {!isLargeText && <View style={styles.pinnedBanner}>{claimsBanner}</View>}
      <FlatList
        data={listReportRows(report)}
        renderItem={renderRow}
        initialNumToRender={INITIAL_ROW_COUNT}
        // Android's default detaches off-screen headings, which a screen reader navigates by.
        removeClippedSubviews={false}
        contentContainerStyle={[contentStyle, styles.list]}
        ListHeaderComponent={
          <View>
            {isLargeText && <View style={styles.topMargin}>{claimsBanner}</View>}
            <OutdatedReportBanner report={report} style={styles.topMargin} />
          </View>
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  pinnedBanner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  list: { gap: 0, paddingTop: 0 },
  topMargin: { marginTop: SPACING.md },
  openTop: { paddingTop: LINE_GAP },
  openBottom: { paddingBottom: 0 },
});
