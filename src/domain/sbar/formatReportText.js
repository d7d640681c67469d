import { formatCalendarDate, formatClockTime } from '../time/formatTime.js';
import { convertToPlainText } from './convertToPlainText.js';
import { SECTION_KEYS } from './sections.js';

export const REPORT_SEPARATOR = '\n\n--------------------\n\n';

const SECTION_HEADINGS = {
  situation: 'S:',
  background: 'B:',
  assessment: 'A:',
  recommendation: 'R:',
};

function formatTitleLine({ bed, alias }, suffix) {
  return `Bed ${bed} - ${alias} - ${suffix}`;
}

const OUTDATED_LINE = 'OUTDATED: The record changed after this report was written.';

/** Returns the plain text for Copy and Share. Its date is absolute, as it may be read days later. */
export function formatReportText(report, patient, { isOutdated = false } = {}) {
  const reportTime = `${formatCalendarDate(report.createdAt)} ${formatClockTime(report.createdAt)}`;
  const titleLine = formatTitleLine(patient, reportTime);
  const header = isOutdated ? `${titleLine}\n${OUTDATED_LINE}` : titleLine;
  // Each heading has its own line, so a section's first urgent item still starts a line.
  const sectionTexts = SECTION_KEYS.map((key) => `${SECTION_HEADINGS[key]}\n${report[key].trim()}`);
  return convertToPlainText([header, ...sectionTexts].join('\n\n'), { shouldKeepHyphens: true });
}

export function formatMissingReportText(patient) {
  return formatTitleLine(patient, 'NO REPORT');
}
