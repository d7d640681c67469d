import { FIXED_SECTIONS } from '../fakes/createFakeReportService.js';
import { createSwitchableServices } from './createSwitchableServices.js';

const REAL_SECTIONS = { situation: 'From the real service.' };

test.each([
  ['the real service by default', [], REAL_SECTIONS],
  ['the selected fake', ['fixed'], FIXED_SECTIONS],
  ['the real service when it is selected again', ['fixed', 'default'], REAL_SECTIONS],
])('delegates to %s', async (description, modes, expectedSections) => {
  const { services, setServiceMode } = createSwitchableServices({
    reportService: { generate: async () => REAL_SECTIONS },
  });
  const { reportService } = services;

  for (const mode of modes) setServiceMode('reportService', mode);

  await expect(reportService.generate({})).resolves.toEqual(expectedSections);
});
