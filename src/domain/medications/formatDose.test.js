import { formatDose } from './formatDose.js';

test.each([
  ['.5mg', '0.5 mg'],
  ['5.0 mg', '5 mg'],
  ['10.50MG', '10.5 mg'],
  ['0.500 g', '0.5 g'],
  ['100.0 ml', '100 mL'],
  ['10u', '10 units'],
  ['1 U', '1 unit'],
  ['2u/hr', '2 units/hr'],
  ['10 IU', '10 units'],
  ['400 i.u.', '400 units'],
  ['4u-6u', '4 units-6 units'],
  ['0,5 mg', '0.5 mg'],
  [',5 mg', '0.5 mg'],
  ['0,125 mg', '0.125 mg'],
  ['1,25 mg', '1.25 mg'],
  ['12,5mg', '12.5 mg'],
  ['50\u00B5g', '50 mcg'],
  ['50 \u03BCg', '50 mcg'],
  ['50 ug', '50 mcg'],
  ['.25-.5 mg', '0.25-0.5 mg'],
  ['5 cc', '5 mL'],
  [undefined, ''],
])('formats %j as %j', (dose, expected) => {
  expect(formatDose(dose)).toBe(expected);
});

test.each([
  '1,000 units',
  '5.000 units',
  '1,000,000 units',
  '100 mg',
  '0.05 mg',
  '2,4,6 units',
  '5,10 mg',
  '5 mg ,10 mg',
  'approx.5 mg',
  '1/2 tab',
  '20 U-500',
  '2 mU/min',
  'per sliding scale',
])('keeps %j', (dose) => {
  expect(formatDose(dose)).toBe(dose);
});
