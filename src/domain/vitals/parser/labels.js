import { getTokensFrom } from '../../text/clauses.js';
import { createVocabulary, createWordSet, findPhrases } from '../../text/vocabulary.js';
import { hasDurationSuffix } from './quantities.js';
import { isPlausibleQuantity } from './values.js';

const SATURATION = 'sat|sats|saturation|saturations';
const TEMPERATURE = 'temp|temps|temperature|temperatures';

/** The tag of anything else that has a numeric value. Its values are never readings. */
export const OTHER_QUANTITY = 'otherQuantity';

// The tag is the measure.
const LABELS = createVocabulary({
  bloodPressure: `bp|bps|b/p|nibp|nbp|abp|sbp|systolic|systolics|sys|pressure|pressures, b .? p,
    art|arterial line, blood pressure|pressures, systolic blood? bp|pressure,
    hypotensive|hypertensive|orthostatics`,
  heartRate: `hr|pulse|heartrate|heartbeat|p|pr|apical|apex, h .? r,
    heart|pulse|ventricular rate|rates|beat,
    tachy|tachycardic|tachycardia|tach|brady|bradycardic|bradycardia|bradying,
    sinus|nsr|sr|st|sb|af|afib|rvr|svt|paced rhythm|rate?, a fib`,
  tempC: `${TEMPERATURE}|tmp|t|febrile|afebrile|fever|pyrexial|pyrexia|apyrexial|hypothermic,
    tmax|tcurrent|tc|spiked|spiking|thermometer|tympanic`,
  spo2: `spo2|sp02|sao2|sa02|spo|${SATURATION}|satting|sating|saturating|oximetry|oximeter|pox,
    o2|02|oxygen ${SATURATION}|level|levels|stat|stats, o2|oxygen|oxygenation|stats, sp o2, s p o 2,
    sp o 2, o 2 ${SATURATION}, pulse ox|oximetry|oximeter|oxygen|oxygenation,
    desat|desats|desatted|desatting|desaturated|desaturating|desaturates|desaturation`,
  respiratoryRate: `rr|resp|resps|respiration|respirations|r|breathing|tachypneic|tachypnoeic, r .? r,
    tachypnea|tachypnoea, resp|respiratory|respiration|breathing|breath rate`,
  pain: `pain|nrs|vas|nprs|painscore, pain score|level|scale|rating|severity|intensity,
    cp|headache|ache|aching|discomfort|hurts|hurting|sore|soreness|cramping|painful|pains`,
  [OTHER_QUANTITY]: `map|cvp|icp|dbp|diastolic|fio2|peep|etco2|co2|pco2|po2|pao2|ef|flow|qrs|qt|qtc,
    mean arterial blood? pressure, pr interval, pr # comma? qrs|ms|qt, deep breathing, ejection fraction,
    pulse|eye|cuff|venous|airway|peak|intraocular|intracranial|bladder|suction|vac pressure|pressures,
    pressure injury|ulcer|sore|area|areas|dressing|support|mattress, pulse deficit, pulses,
    left|right|l|r|lung apex,
    pedal|dp|tibial pulse, fetal|foetal|baby heart? rate|hr, fhr, t 3|4 level|levels, free t 3|4,
    gcs|amts|mmse|moca|news|mews|ews|braden|morse|rass|ciwa|apgar|bmi|strength|power|grip|grade,
    nausea|anxiety|mood|fatigue|dyspnea|dyspnoea|breathlessness|borg|itch|sedation|vision|murmur,
    bg|bgl|bsl|bs|cbg|bm|glucose|sugar|sugars|hb|hgb|hct|wbc|k|potassium|sodium|lactate|inr|a1c|hba1c,
    creatinine|platelets|weight|wt|weighs|height|age|aged|stage|bay|ward|extension|ext|pod,
    ate|eaten|eating|intake|output|i/o|i&o|voided|urine|drain|battery|hob|flexion|rom|angle|dose,
    room|water|bath|fridge|warmer|blanket|ambient|outside|incubator|humidifier ${TEMPERATURE},
    dialysate|machine|circuit|fluid|air|food|milk|freezer|mattress|heater ${TEMPERATURE},
    bath|water|fridge|warmer|compress|pack|thermostat|hugger|pacer|pacemaker, temp pacer|pacemaker|pacing|wire|wires|line|staff|nurse, transferrin|iron|venous ${SATURATION},
    sat up|out|in|down|with|for|on, sat # hrs|hour|hours|mins|minutes,
    head of the? bed, vent|ventilator|backup|set|pacer rate|rr,
    bp|pain|pressure med|meds|medication|medications|tablet|tablets|pill|pills|clinic|team|service,
    blood pressure med|meds|medication|medications|tablet|tablets|pill|pills`,
});

// These words have other senses, so they label only a plausible value close to them.
const WEAK_LABELS =
  createWordSet(`p pr t r sat pressure pressures apical apex sinus sr st sb af afib
  paced fever spiked spiking tympanic breathing`);
// These words label only a value that carries the measure's unit: "O2 96%", "headache 6/10".
const UNIT_DEPENDENT_LABELS =
  createWordSet(`o2 oxygen stats cp headache ache aching discomfort hurts
  hurting sore soreness cramping painful pains`);
const SPIKE_WORDS = createWordSet('spiked spiking');
const AUXILIARY_WORDS = createWordSet('is was has had been keeps kept just then suddenly briefly');
const MAX_SPIKE_VALUE_DISTANCE = 3;
const MAX_PAIN_SCORE = 10;
const MAX_DURATION_HOURS = 48;
const MAX_RECHECK_HOURS = 2;
const MAX_INTERVAL_HOURS = 12;
const SMALL_VALUE_LABELS = createWordSet('rr resp resps pain / news mews gcs');
const DURATION_PREFIXES = createWordSet('in for q x every last past next first within after post');
const RATE_PREFIXES = createWordSet('per an q every half');
const RATE_NUMERATORS = createWordSet('ml mls cc mg mcg u unit units l kg meq mmol g');

// "75 mL/hr 20g" and "1 hr 30 min" hold the unit of time.
function isHourUnit(tokens, { start }) {
  if (tokens[start].text !== 'hr') return false;
  const previous = tokens[start - 1];
  if (previous?.text === '/') {
    const numerator = tokens[start - 2];
    const isBareRate =
      numerator?.kind === 'number' && ['at', '@'].includes(tokens[start - 3]?.text);
    return isBareRate || RATE_NUMERATORS.has(numerator?.text);
  }
  // "A&O x3 HR 88" is a count and then a heart rate.
  if (tokens[start - 2]?.text === 'x' && tokens[start + 1]?.value > MAX_PAIN_SCORE) return false;
  const isDuration =
    previous?.value <= MAX_DURATION_HOURS &&
    (start === 1 || DURATION_PREFIXES.has(tokens[start - 2].text));
  // "temp 1 hr post tylenol 37.5", but not "pain 3 HR after walking 130"
  const mayBeValue =
    previous?.value > MAX_RECHECK_HOURS && SMALL_VALUE_LABELS.has(tokens[start - 2]?.text);
  const isInterval =
    previous?.value <= MAX_INTERVAL_HOURS && !mayBeValue && hasDurationSuffix(tokens, start);
  return RATE_PREFIXES.has(previous?.text) || isDuration || isInterval;
}

// "spiked" implies a temperature, except in "HR spiked to 104" and "SBP 140 spiked to 190".
function isSpikeOfOtherMeasure(tokens, { start, end }, previousPhrase) {
  if (!SPIKE_WORDS.has(tokens[start].text)) return false;
  const gap = tokens.slice(previousPhrase.end, start);
  if (gap.every(({ text }) => AUXILIARY_WORDS.has(text))) return true;
  const number = getTokensFrom(tokens, end, MAX_SPIKE_VALUE_DISTANCE).find(
    ({ kind }) => kind === 'number',
  );
  const followsValue = gap.at(-1).kind === 'number';
  return (
    followsValue && Boolean(number) && !isPlausibleQuantity('tempC', { numbers: [number.value] })
  );
}

/** Returns `{ measure, start, end, isWeak, needsUnit }` for each label in `tokens`. */
export function findLabels(tokens) {
  return findPhrases(LABELS, tokens)
    .filter((phrase) => !isHourUnit(tokens, phrase))
    .filter(
      (phrase, index, phrases) =>
        index === 0 || !isSpikeOfOtherMeasure(tokens, phrase, phrases[index - 1]),
    )
    .map(({ tag, start, end }) => {
      const word = end - start === 1 ? tokens[start].text : null;
      const needsUnit = UNIT_DEPENDENT_LABELS.has(word);
      return { measure: tag, start, end, needsUnit, isWeak: needsUnit || WEAK_LABELS.has(word) };
    });
}
