import { detectUrgentFindings } from '../detectUrgentFindings.js';

describe('a condition', () => {
  test.each([
    'Call if she develops fever, worsening pain, or heavy bleeding',
    'Should bleeding recur apply pressure',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'If he climbs stairs he gets chest pain',
    'If possible come now he is seizing',
    'Unclear if seizure or syncope',
    'Asked wife if he fell, she said yes',
    'Went to see if he was up and found him on the floor',
    'Unable to tell if pt hit head',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('an order', () => {
  test.each([
    'Stop the tPA for any bleeding',
    'Notify MD of any seizure activity',
    'Naloxone to be given if unresponsive',
    'RRT should be called if worse',
    'For chest pain give GTN',
    'Midazolam charted for seizures',
    'Check pad hourly for bleeding',
    'Nitro ordered PRN chest pain',
    'Report any shortness of breath, chest pain, or bleeding',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Stopped the tPA for bleeding',
    'Stop the tPA for any bleeding, gums are bleeding now',
    'Naloxone to be given now',
    'Naloxone had to be given',
    'Cannot stop the bleeding for any length of time',
    'Unresponsive, naloxone to be given if no better',
    'Naloxone given, to be repeated if drowsy',
    'For chest pain gave GTN',
    'Return to theatre for bleeding',
    'Observed seizing for 2 min',
    'Worse than any chest pain he has had',
    'Called MD to notify of seizure',
    'Paged MD to report chest pain',
    'Call from lab with critical K 6.9',
    'PRN Narcan given',
    'Administered lorazepam 2 mg IV PRN for seizure',
    'Morphine prn chest pain given at 0300',
    'Ativan charted for seizure at 0300',
    'Meets criteria for MET call',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('a risk or fear', () => {
  test.each([
    'Likely to fall without frame',
    'Terrified of falling',
    'Worried that she could have a seizure',
    'Some bleeding is expected after the biopsy',
    'Bleeding, infection, and nerve injury were discussed as risks',
    'Wife worried about him falling at home',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'May need transfusion for bleeding',
    'Scared after her fall',
    'Scared and bleeding heavily',
    'I am worried about a GI bleed',
    'Unable to prevent fall',
    'Walking causes chest pain',
    'Wife worried about slurred speech',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('teaching', () => {
  test.each([
    'Went over stroke symptoms with family',
    'Reviewed what to do for a seizure',
    'Taught to call when he has chest pain',
    'Instructed wife on signs of bleeding',
    'Signs of bleeding were reviewed',
    'Educated on the signs of a stroke',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Explained to wife that he had a seizure',
    'Advised MD of chest pain',
    'Doctor advised ECG for chest pain',
    'During discharge teaching c/o chest pain',
    'Rang bell to report chest pain',
    'During discharge teaching pt unresponsive',
    'Teaching interrupted by seizure',
    'Pt explains chest pain radiates to arm',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});
