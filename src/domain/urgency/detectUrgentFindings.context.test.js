import { detectUrgentFindings } from './detectUrgentFindings.js';

describe('an intensifying negator', () => {
  test.each(['Never had chest pain', 'No chest pain this morning'])(
    'does not flag "%s"',
    (text) => {
      expect(detectUrgentFindings(text)).toEqual([]);
    },
  );

  test.each([
    'Never had chest pain this bad, he says',
    'Has never bled this much',
    'Never seen so much bleeding',
    'Never had such severe chest pain',
    'Has not had a seizure as long as this',
    'Never had worse chest pain',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('a recurrence', () => {
  test.each([
    'Hx of seizures, has not had one in years',
    'Hx of seizures, had one in 2019',
    'Fall precautions, had one biscuit',
    'No falls. Loose stools, had another',
    'Hx of seizures, call if having another',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Seizure free for years but had one just after supper',
    'Had a rapid response last admission, calling another one right now',
    'Hx of falls. Had another at 0300',
    'Fell last year, happened again tonight',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('a "re-" form', () => {
  test.each(['Has not rebled'])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Groin site rebled after sitting up',
    'Site re-bled',
    'Rearrested at 0300',
    'Reseized in CT',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('a question or check', () => {
  test.each([
    'asked him about chest pain and he said no',
    'Pad inspected for bleeding, nil found',
    'Examined for signs of bleeding and there was none',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Chest pain, nothing found',
    'Asked him about chest pain and he said no better',
    'Asked him about chest pain and he said yes',
    'Offered morphine for chest pain and he said no',
    'Pad inspected for bleeding, large clots found',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('the distant past', () => {
  test.each([
    'Febrile seizures as a toddler, none since',
    'Broke her wrist in a fall two summers ago',
    'he fell off a ladder back in the eighties',
    'Seizures when she was young',
    'Heart attack in the 1990s',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Seizure and sats back in the eighties',
    'Unresponsive with HR in the 40s',
    'Fell when she was a little dizzy',
    'Seizures as a toddler, seizing now',
    'Fell two summers ago and fell again tonight',
    'Fell in the winter garden',
    'Pt fell as a student nurse was walking him',
    'Fell as a toddler ran past',
    'Overdose in youth hostel',
    'Chest pain same as when she was younger',
    'Seizure like she had as a toddler',
    'First seizure since back in the eighties',
    'Unresponsive and back in the 40s',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('a conditional order', () => {
  test.each([
    'Stop the tPA for any bleeding',
    'Hold heparin for any bleeding',
    'Naloxone to be given if unresponsive',
    'RRT should be called if worse',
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
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('another person or room', () => {
  test.each([
    'Kept awake by code blue in the next room',
    'Woken by a rapid response down the hall',
    'Son has epilepsy, his seizures worry her',
    'Says his carer fell last night',
    'Says his carer fell last night and he needs a new one',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Pt fell in the next room',
    'Collapsed down the hall',
    'Upset by her fall in the next room',
    'Son has left, his seizures are worse',
    'Walking with carer fell',
    'Carer started CPR',
    'Carer fell on her',
    'Wife has called, his seizures worry her',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('another sense', () => {
  test.each([
    'HAS-BLED 3, pharmacy aware',
    'Hearing aid fell into the sheets, found it',
    'Lives in Cedar Falls',
    'Wheelchair brake seized',
    'Ink bleeding on wristband',
    'Security seized his vape',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Has bled 3 times',
    'Has bled 300 ml',
    'Has bled 2, maybe 3 pads',
    'Reaching for hearing aid fell',
    'Hearing aid fell and she fell reaching for it',
    'Brake seized, pt fell',
    'Wheelchair fell over',
    'Collapsed back in the winter garden',
    'Bottle fell on his head',
    'While with security seized',
    'pt seized his arms jerking',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});
