import { createFakeReportService } from '../fakes/createFakeReportService.js';

export const REAL_MODE = 'real';

/** One row of the dev menu for each key of `createServices()`'s result that has a fake. */
export const SWITCHABLE_SERVICES = {
  reportService: {
    label: 'Report service',
    fakeModes: ['fixed', 'slow', 'unreachable', 'malformed'],
    createFake: createFakeReportService,
  },
};
