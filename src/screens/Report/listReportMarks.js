import { listCheckMarks } from '../../domain/sbar/checkMarks.js';
import { SECTION_KEYS } from '../../domain/sbar/sections.js';

/** Every `[check]` mark of a report, with its `sectionKey` and the `claimText` before it. */
export function listReportMarks(report) {
  return SECTION_KEYS.flatMap((sectionKey) =>
    listCheckMarks(report[sectionKey]).map((mark) => ({
      ...mark,
      sectionKey,
      claimText: report[sectionKey].slice(mark.claimStartIndex, mark.markStartIndex),
    })),
  );
}
