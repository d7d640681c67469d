import { hasAllSections } from './sections.js';

const sections = { situation: 'S', background: 'B', assessment: 'A', recommendation: 'R' };

test('accepts four non-blank strings', () => {
  expect(hasAllSections(sections)).toBe(true);
});

test.each([
  ['null', null],
  ['an HTML page', '<html></html>'],
  ['a missing section', { ...sections, background: undefined }],
  ['a blank section', { ...sections, assessment: ' \n' }],
  ['a section that is not a string', { ...sections, recommendation: ['R'] }],
])('rejects %s', (_description, value) => {
  expect(hasAllSections(value)).toBe(false);
});
