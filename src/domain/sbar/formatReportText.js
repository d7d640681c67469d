import { formatCalendarDate, formatClockTime } from '../time/formatTime.js';
import { SECTION_KEYS } from './sections.js';

const SECTION_HEADINGS = {
  situation: 'S:',
  background: 'B:',
  assessment: 'A:',
  recommendation: 'R:',
};

/** Returns the plain text for Copy and Share. Its date is absolute, as it may be read days later. */
export function formatReportText(report, patient) {
  const reportTime = `${formatCalendarDate(report.createdAt)} ${formatClockTime(report.createdAt)}`;
  const titleLine = `Bed ${patient.bed} - ${patient.alias} - ${reportTime}`;
  // Each heading has its own line, so a section's first urgent item still starts a line.
  const sectionTexts = SECTION_KEYS.map((key) => `${SECTION_HEADINGS[key]}\n${report[key].trim()}`);
  return [titleLine, ...sectionTexts].join('\n\n');
}
