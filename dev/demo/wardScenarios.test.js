import { buildOfflineReport } from '../../src/domain/sbar/buildOfflineReport.js';
import { composeAiReport } from '../../src/domain/sbar/composeAiReport.js';
import { SECTION_KEYS } from '../../src/domain/sbar/sections.js';
import { buildScenarioRecord, scoreReport, WARD_SCENARIOS } from './wardScenarios.js';

const SHIFT_START_TIME = new Date('2027-01-08T19:00');
const NOW = new Date('2027-01-09T06:40');
const STABLE_SECTIONS = Object.fromEntries(SECTION_KEYS.map((key) => [key, 'Stable.']));

const CRITICAL_FACTS = {
  'postop-fever-falling-bp': [
    'colectomy',
    'Allergies: Penicillin (hives)',
    'Code status: Full code',
    'URGENT: 02:00 RR 26',
    'URGENT: 03:10 BP 86/50 HR 124 temp 39.3',
    'URGENT: 03:45 sepsis',
    'URGENT: 05:00 Temp 39.0 °C',
    '06:15 BP 94/56',
    'Held: Lisinopril',
    'URGENT: Repeat lactate, due 07:00',
    'URGENT: CT abdomen',
  ],
  'chf-diuresis-stable': [
    'heart failure',
    'Allergies: Lisinopril (angioedema)',
    'Code status: Full code',
    'SpO2 95% on room air',
    'Due soon: Furosemide 40 mg IV',
    'To do: Echo',
  ],
  'unwitnessed-fall-anticoagulant-held': [
    'Allergies: Sulfa (rash)',
    'Code status: Full code',
    'URGENT: 03:05 late entry for 0220: found on floor',
    'lump L forehead',
    'Held: Apixaban',
    'URGENT: Hourly neuro check',
    'URGENT: Follow up left hip x-ray',
  ],
  'quiet-discharge-single-note': [
    'cholecystectomy',
    'Allergies: not recorded',
    'Code status: not recorded',
    '05:45 BP 118/72',
  ],
  'dka-resolving-dose-corrected': [
    'ketoacidosis',
    'Allergies: Latex (rash)',
    'Code status: Full code',
    'Due soon: Insulin lispro 5 units',
    'To do: Repeat BMP',
    'To do: Case management',
  ],
};

function joinSections(sections) {
  return Object.values(sections).join('\n');
}

describe.each(WARD_SCENARIOS)('$id', (scenario) => {
  const record = buildScenarioRecord(scenario, SHIFT_START_TIME);

  test.each(['C', 'F'])(
    'the offline report in °%s has every fact and nothing forbidden',
    (tempUnit) => {
      const text = joinSections(buildOfflineReport(record, { now: NOW, tempUnit }));
      expect(scoreReport(scenario, text)).toEqual({ missingFacts: [], forbiddenMentions: [] });
    },
  );

  test('the offline report quotes each note once', () => {
    const text = joinSections(buildOfflineReport(record, { now: NOW, tempUnit: 'C' }));
    const quoteCounts = record.notes.map((note) => text.split(note.text).length - 1);
    expect(quoteCounts).toEqual(record.notes.map(() => 1));
  });

  test('a narrative of "Stable." still yields every critical fact', () => {
    const text = joinSections(
      composeAiReport(STABLE_SECTIONS, record, { now: NOW, tempUnit: 'C' }),
    );
    expect(CRITICAL_FACTS[scenario.id].filter((fact) => !text.includes(fact))).toEqual([]);
  });
});

test('scoreReport lists the missing groups and the forbidden mentions', () => {
  const scenario = {
    mustMention: [['penicillin', 'PCN'], ['NPO']],
    mustNotMention: ['NKDA', 'DNR'],
  };
  expect(scoreReport(scenario, 'pcn allergy, dnr')).toEqual({
    missingFacts: [['NPO']],
    forbiddenMentions: ['DNR'],
  });
});
