import { convertToPlainText } from './convertToPlainText.js';

test.each([
  ['**BP 86/50** at __03:10__', 'BP 86/50 at 03:10'],
  ['**Allergies:**Latex', 'Allergies:Latex'],
  ['*new* and _worse_ and ***now***', 'new and worse and now'],
  ['**Do *not* give**', 'Do not give'],
  ['## Situation\n# Plan', 'Situation\nPlan'],
  ['- Keep NPO\n  * Repeat lactate\n• 2 L\n- 07:30 CT', 'Keep NPO\nRepeat lactate\n2 L\n07:30 CT'],
  ['```text\nGive `5 mg`\n```', 'Give 5 mg'],
  ['Stable\r\n\r\n---\r\n\r\nNPO', 'Stable\n\nNPO'],
  ['SpO₂ 95%', 'SpO2 95%'],
  ['5\u00A0mg, 39.3\u202F°C, step\u2011down, \u2212500 mL', '5 mg, 39.3 °C, step-down, -500 mL'],
  ['\uFEFFlac\u200Btate', 'lactate'],
])('converts %j to %j', (text, expected) => {
  expect(convertToPlainText(text)).toBe(expected);
});

test.each([
  '2*3 cm',
  'wound 2*3*1 cm, second 4 * 5 * 2 cm',
  '#20 IV',
  '# 20 IV',
  '#NOF',
  '<90',
  '> 90',
  '-500 mL',
  '- 500 mL',
  '+ flatus',
  'WBC 12 x10⁹/L',
  '~~28 units~~ 18 units',
  '1. Repeat lactate',
  'Lactate 4.3 [check](repeat)',
])('keeps %j', (text) => {
  expect(convertToPlainText(text)).toBe(text);
});
