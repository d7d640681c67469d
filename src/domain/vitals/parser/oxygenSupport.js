import { createVocabulary, createWordSet, matchPhrase, scanTokens } from '../../text/vocabulary.js';

const DEVICES = createVocabulary({
  'room air': 'ra|r/a|ora|oa, room air, on air',
  NC: 'nc, nasal cannula|cannulae|canula|specs',
  NP: 'np, nasal prongs',
  NRB: 'nrb|nrbm|nrm|nonrebreather mask?, non rebreather|rebreathe mask?, reservoir mask',
  HFNC: 'hfnc|hfnp|hfno|optiflow|airvo|vapotherm, high flow nasal? cannula|oxygen?',
  Venturi: 'venturi|venti mask?',
  mask: 'fm|mask|facemask|oxymask, hudson|simple|face face? mask',
  'trach collar': 'trach|trachy collar|mask',
  CPAP: 'cpap',
  BiPAP: 'bipap',
  NIV: 'niv',
});
const FLOW_UNITS = createVocabulary({
  litres: 'l|lpm|lt|liter|liters|litre|litres /|per|a? min|minute? of? o2|oxygen?',
});
const FIO2_MODIFIERS = createVocabulary({
  fio2: 'on|with a|an? fio2 of|at? # %|percent?, on|with # %|percent fio2',
});
const VALUE_INTRODUCERS = createWordSet('is are : =');
const DEVICE_PREFIXES = createWordSet('via by through on');
const MAX_FLOW_LITRES = 70;
const MAX_LOW_FLOW_LITRES = 15;
const FIO2_PREFIXES = createWordSet('on via with a %');

function matchFlow(tokens, index) {
  const isFlowValue =
    tokens[index]?.value <= MAX_FLOW_LITRES && !isSideAbbreviation(tokens, index + 1);
  return isFlowValue ? matchPhrase(FLOW_UNITS, tokens, index + 1) : null;
}

// "saturation with FiO2 of 40% is 92%" puts the setting between the label and its value.
function matchFio2Modifier(tokens, start) {
  const modifier = matchPhrase(FIO2_MODIFIERS, tokens, start);
  const next = modifier && tokens[modifier.end];
  if (next?.kind !== 'number' && !VALUE_INTRODUCERS.has(next?.text)) return null;
  const { value } = tokens.slice(start, modifier.end).find(({ kind }) => kind === 'number');
  const percent = value <= 1 ? Math.round(value * 100) : value;
  return { description: `FiO2 ${percent}%`, start, end: modifier.end };
}

function matchSupport(tokens, start) {
  const { kind, value } = tokens[start];
  if (kind !== 'number') {
    const device = matchPhrase(DEVICES, tokens, start);
    if (!device) return null;
    const flowIndex = ['at', '@'].includes(tokens[device.end]?.text) ? device.end + 1 : device.end;
    const flow = device.tag !== 'room air' && matchFlow(tokens, flowIndex);
    if (!flow) return { description: device.tag, start, end: device.end };
    return { description: `${tokens[flowIndex].value} L ${device.tag}`, start, end: flow.end };
  }
  if (tokens[start + 1]?.text === '%') {
    const device = matchPhrase(DEVICES, tokens, start + 2);
    if (!device || device.tag === 'room air' || !FIO2_PREFIXES.has(tokens[start - 1]?.text))
      return null;
    return { description: `${value}% ${device.tag}`, start, end: device.end };
  }

  if (tokens[start + 1]?.text === 'lnc')
    return { description: `${value} L NC`, start, end: start + 2 };
  const unit = matchFlow(tokens, start);
  if (!unit) return null;
  const deviceIndex = DEVICE_PREFIXES.has(tokens[unit.end]?.text) ? unit.end + 1 : unit.end;
  const device = matchPhrase(DEVICES, tokens, deviceIndex);
  if (!device) return { description: `${value} L`, start, end: unit.end };
  return { description: `${value} L ${device.tag}`, start, end: device.end };
}

const BODY_PARTS = createWordSet(`arm leg hip knee side ear hand foot wrist shoulder flank calf
  ankle radial chest upper lower forearm thigh finger`);

/** Returns whether the token at `index` is "L" for left: "148/68 L arm", "pain 6 L hip". */
export function isSideAbbreviation(tokens, index) {
  if (tokens[index]?.text !== 'l') return false;
  const isAfterPair = tokens[index - 2]?.text === '/' && tokens[index - 3]?.kind === 'number';
  const isHighFlow = tokens[index - 1].value > MAX_LOW_FLOW_LITRES;
  const isOxygenContext =
    FIO2_PREFIXES.has(tokens[index - 2]?.text) || matchPhrase(DEVICES, tokens, index + 1);
  return isAfterPair || (isHighFlow && !isOxygenContext) || BODY_PARTS.has(tokens[index + 1]?.text);
}

/** Returns `{ description, start, end }` for each oxygen flow or device: "2 L NC", "room air". */
export function findOxygenSupports(tokens) {
  return scanTokens(
    tokens,
    (index) => matchFio2Modifier(tokens, index) ?? matchSupport(tokens, index),
  );
}
