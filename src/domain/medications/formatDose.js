import findKey from 'lodash/findKey.js';
import trim from 'lodash/trim.js';

// A leading separator is part of the number in ".5 mg", but not in "approx.5 mg" or "5 mg ,10 mg".
const NUMBER_PATTERN = /(?:^,|(?<=^|\D |[-–/(<>=~+])\.)?\d+(?:[.,]\d+)*/g;
// Excludes thousands ("1,000") and possible lists ("5,10").
const DECIMAL_COMMA_PATTERN = /^(?:0?,\d+|\d+,(?:\d|00)|\d,\d[1-9])$/;
const DECIMAL_POINT_PATTERN = /^\d*\.\d+$/;
// "5.000 units" is five thousand in many countries, so its zeros must stay.
const POSSIBLE_THOUSANDS_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;
// "U-500" and "U100" are insulin concentrations, not units.
const QUANTITY_PATTERN = /(\d[\d.,]*) ?(?!u-?[1-5]00\b)(i\.u\.?|[a-zµμ]+)/gi;

const UNIT_SPELLINGS = {
  units: ['u', 'iu', 'i.u', 'i.u.', 'unit', 'units'],
  mcg: ['mcg', 'ug', '\u00B5g', '\u03BCg'],
  mg: ['mg'],
  g: ['g'],
  mL: ['ml', 'cc'],
  L: ['l'],
  mEq: ['meq'],
  mmol: ['mmol'],
};

function formatNumber(numberText) {
  const isDecimal =
    DECIMAL_COMMA_PATTERN.test(numberText) || DECIMAL_POINT_PATTERN.test(numberText);
  if (!isDecimal || POSSIBLE_THOUSANDS_PATTERN.test(numberText)) return numberText;
  return String(Number(numberText.replace(',', '.')));
}

function formatQuantity(quantityText, numberText, unitText) {
  const unit = findKey(UNIT_SPELLINGS, (spellings) => spellings.includes(unitText.toLowerCase()));
  if (!unit) return quantityText;
  return unit === 'units' && numberText === '1' ? '1 unit' : `${numberText} ${unit}`;
}

/**
 * Returns `dose` with a leading zero, no trailing zero and a unit that cannot be misread. A number
 * with two possible values stays as typed.
 */
export function formatDose(dose) {
  return trim(dose)
    .replace(/\s+/g, ' ')
    .replace(NUMBER_PATTERN, formatNumber)
    .replace(QUANTITY_PATTERN, formatQuantity);
}
