import { detectUrgentFindings } from './detectUrgentFindings.js';

function listReasons(text) {
  return detectUrgentFindings(text).map(({ reason }) => reason);
}

test.each([
  'For CPR and full escalation',
  'Remains for MET calls',
  'Ringers lactate 125 now running',
  'Lidocaine with epi given',
  'Stoma bright red and moist',
  'Dressing soaked through after shower',
  'Small amount of blood on gauze',
  'Pulled out central line per order',
  'PICC dressing dislodged',
  'Skin tear flap dusky at edge',
  'Increasingly drowsy as expected, comfort care',
  'Hit the nurse call button twice',
])('does not flag the routine care in "%s"', (text) => {
  expect(listReasons(text)).toEqual([]);
});

test.each([
  ['Stoma dusky', 'Stoma or flap ischemia'],
  ['Unable to doppler DP', 'Limb ischemia'],
  ['No longer following commands', 'Deterioration'],
  ['Increasingly lethargic', 'Deterioration'],
  ['No urine for 8 hrs', 'Low urine output'],
  ['Urine output 10 ml/hr', 'Low urine output'],
  ['Pt ripped out his dialysis catheter', 'Central line dislodged'],
  ['Chemo extravasated', 'Extravasation'],
  ['Neck swelling after thyroidectomy, voice hoarse', 'Respiratory distress'],
  ['Received double dose of metoprolol', 'Medication error'],
  ["Given another patient's meds", 'Medication error'],
  ['Jerking of both arms', 'Seizure'],
  ['Wound opened, can see bowel', 'Wound dehiscence'],
  ['Heparin ran at 10x the ordered rate', 'Medication error'],
  ['Stoma output bright red', 'Bleeding'],
  ['Pt hit the CNA', 'Violence'],
])('flags the complication in "%s" as %s', (text, expectedReason) => {
  expect(listReasons(text)).toContain(expectedReason);
});

test.each([
  ['JP 300 ml sanguineous in 1 hr', ['Bleeding']],
  ['Chest tube 400 ml bloody in the last hour', ['Bleeding']],
  ['Drain 150 ml bloody in 20 min', ['Bleeding']],
  ['Drain 300 ml sanguineous over 12 hrs', []],
  ['Drain 20 ml bloody in 5 min', []],
])('reads the rate of the output in "%s"', (text, expectedReasons) => {
  expect(listReasons(text)).toEqual(expectedReasons);
});
