import { WARD_SCENARIOS } from '../../../dev/demo/wardScenarios.js';
import { redactIdentifiers } from './redactIdentifiers.js';

describe.each([
  [
    '[name]',
    [
      ['Mr Fakewell refused his 0800 metoprolol', 'Fakewell'],
      ["Ms O'Testley wants MS Contin moved", "O'Testley"],
      ['so mister placeholm pulled out his foley', 'placeholm'],
      ['MR TESTERSON NPO FOR SCOPE', 'TESTERSON'],
      ['Mrs. Núñez-Testa is asleep', 'Núñez-Testa'],
      ["Mr Brown's drain is out", 'Brown'],
      ['Mr Fakewell Brilinta held', 'Fakewell'],
      ['Mr Fakewell L hip sore', 'Fakewell'],
      ['Patient name is Jane Q. Notreal, day 2', 'Jane Q. Notreal'],
      ['Name: TESTWOOD, MARGARET. Full code', 'TESTWOOD, MARGARET'],
      ['Prefers to be called Bunny, hard of hearing', 'Bunny'],
      ['his son tobias wants a call', 'tobias'],
      ['daughter oluwaseun visited', 'oluwaseun'],
      ['Mrs Smith grey and clammy', 'Smith'],
      ['son Declan Mockford, visiting at 1400', 'Declan Mockford'],
      ['Susan (daughter) has the CPAP', 'Susan'],
      ['Pt Jane Notreal is NPO', 'Jane Notreal'],
      ['spoke with her sister bronwyn about the rehab bed', 'bronwyn'],
      ['Partner, Mateo, taught Lovenox injections', 'Mateo'],
      ['Husband Will at bedside, will stay', 'Will'],
    ],
  ],
  [
    '[birth date]',
    [
      ['DOB 03/14/1951, 2 units PRBC', '03/14/1951'],
      ['Date of birth: 1962-11-30. NPO', '1962-11-30'],
      ['D/O/B 22.08.57 confirmed', '22.08.57'],
      ['born christmas day 1940', 'christmas day 1940'],
      ['d.o.b. 14-Mar-1951', '14-Mar-1951'],
      ['Birthdate Sept 3rd, 1970, surgery on 1/6', 'Sept 3rd, 1970'],
      ['born on the third of may nineteen forty', 'third of may nineteen forty'],
      ['d o b oh six twelve sixty three came up from ED', 'oh six twelve sixty three'],
      ['dob march first nineteen fifty two units given', 'march first nineteen fifty'],
    ],
  ],
  [
    '[ID number]',
    [
      ['MRN 00012345 25000 units heparin', '00012345'],
      ['NHS number 999 000 0018, for OT', '999 000 0018'],
      ['UR no. A1234567', 'A1234567'],
      ['card reads 000-12-3456', '000-12-3456'],
      ['record number is zero zero four five six and due for insulin', 'zero zero four five six'],
    ],
  ],
  [
    '[phone]',
    [
      ['Call family on 202-555-0143 if SBP under 90', '202-555-0143'],
      ['try (202) 555-0143', '(202) 555-0143'],
      ['cell 555-0162, ride at 1100', '555-0162'],
      ['try 07700 900123', '07700 900123'],
      ['try 020 7946 0123', '020 7946 0123'],
      ['try +61 491 570 156', '+61 491 570 156'],
      ['try 0491 570 156', '0491 570 156'],
      ['her number is five five five oh one six two', 'five five five oh one six two'],
    ],
  ],
  [
    '[email]',
    [
      ['Send leaflet to j.doe51@example.com.', 'j.doe51@example.com'],
      ['email jane dot doe at example dot com', 'jane dot doe at example dot com'],
    ],
  ],
  [
    '[address]',
    [
      ['lives alone at 12 example st with 3 steps', '12 example st'],
      [
        'Taxi to 42 Sample Road, Testville, IL 62701 at 1100',
        '42 Sample Road, Testville, IL 62701',
      ],
      ['Deliver to 7 Sample Close, ZZ1 2AB', '7 Sample Close, ZZ1 2AB'],
    ],
  ],
])('%s', (placeholder, cases) => {
  test.each(cases)('replaces only the identifier in "%s"', (text, identifier) => {
    expect(redactIdentifiers(text)).toBe(text.replace(identifier, placeholder));
  });
});

test.each([
  'wife updated',
  'pt tachy denies chest pain',
  'pt troponin called to Dr K',
  'Pt Cdiff, isolation',
  'pt grey and clammy',
  'pt Wong Baker 4',
  'pt ANA positive',
  'Pt Thomas splint',
  'Father Leukaemia, Mother Lupus',
  'told wife Brilinta is held',
  'wife will, if able',
  'MS improves with O2',
  'hx of MS. Baclofen is due',
  'QTc 510 ms Tikosyn is held',
  '2 car road collision',
  'son called',
  'Wife will call back',
  'daughter tearful at bedside',
  'Wife Spanish speaking',
  'told wife Eliquis is held',
  'updated son, frank blood in stool',
  'pt max assist',
  'MS contin',
  'Ms Contin given',
  'MR 2+',
  'MR angiogram is booked',
  'miss dose',
  'do not miss Brilinta',
  'drug name is apixaban',
  'goes by ambulance',
  'Dr Patel paged',
  'reviewed by Mr Patel',
  'Name and DOB verified at 1030',
  'DOB verified 2015',
  'born at 32 weeks',
  'I/O 1200 800 1400',
  'call if urine 100 120 1000',
  'urine 0400 120 150',
  'home dose 500-1000 mg',
  'daughter visiting 900-1100',
  'Plt 212000, penicillin G 2400000 units',
  '1400 Head CT',
  '1400 Paged Dr',
  '12 Lead ST elevation',
  'NS@125.5 mL/hr',
])('keeps "%s"', (text) => {
  expect(redactIdentifiers(text)).toBe(text);
});

test.each(WARD_SCENARIOS)('keeps every note of $id', ({ notes }) => {
  const texts = notes.map(({ text }) => text);
  expect(texts.map(redactIdentifiers)).toEqual(texts);
});

test.each([
  ['wife Ensure at bedside', 'wife Ensure at bedside'],
  ['dad EpiPen at bedside', 'dad EpiPen at bedside'],
  ['baby Oliver slept well', 'baby [name] slept well'],
  ['granny Susan updated', 'granny [name] updated'],
  ['parents John and Lisa at bedside', 'parents [name] and [name] at bedside'],
  ['resident Mary Walsh DOB 2/2/40', 'resident [name] DOB [birth date]'],
  ['baby aspirin 81 mg', 'baby aspirin 81 mg'],
  ['mum breast fed, dad bottle fed', 'mum breast fed, dad bottle fed'],
])('redacts only the names in "%s"', (text, expectedText) => {
  expect(redactIdentifiers(text)).toBe(expectedText);
});

test.each([
  'Child-Pugh B cirrhosis',
  'Child Pugh B',
  'FHx: sister Sjogrens, aunt Hashimotos',
  'FHx Sjogrens (sister)',
  'Sjogrens (mother)',
  'Mother Sjogrens, father gout',
  'Started Brilinta, his daughter aware',
  'Takes Brilinta (daughter has the list)',
  'Confused, his wife says',
  'Tinnitus, his wife called 911',
  'ticagrelor, also known as Brilinta',
  'mom fundus is firm',
  'child grunting at rest',
  'Twin B fed well',
  'spoke with daughter fundus is firm',
  'son a plumber',
  'Contact precautions for MRSA',
  'Contact: MRSA',
  'sacral ulcer POA, Mepilex applied',
  'severe MR Entresto started',
  'gliclazide MR 30 mg',
  'Ms Contin requested',
  'MR prostate tomorrow',
  'MR ENTEROGRAM BOOKED',
  'MS SPASTICITY IS WORSE',
  'L AKA Mepilex intact',
  'told wife Foley is out',
  'Updated by Dr Okafor, his daughter aware',
  'Dr Jane Okafor on [phone]',
  'Call Pharmacy on [phone]',
  'Name: Brilinta 90 mg',
  'Wife Anxious, wants update',
  'WIFE HOH ASKED FOR NOTES',
  'Discussed with wife: Brilinta, diet',
  'per wife Multaq was stopped in May',
  'pt groggy woozy denies pain',
])('keeps clinical text beside a cue: %s', (text) => {
  expect(redactIdentifiers(text)).toBe(text);
});

test.each([
  'her husband hits her',
  'son hits his mother',
  'husband drinks, wants detox',
  'his wife broke her hip',
  'wife shaky, wants to sit',
  'daughter somewhat upset',
  'son lawyer',
  'caregiver burnout noted',
  'Wife Hmong speaking',
  'Roommate Norovirus positive',
  'lives with wife bungalow, no stairs',
])('keeps what a note says about a relative: %s', (text) => {
  expect(redactIdentifiers(text)).toBe(text);
});

test('removes a name whose accents are combining marks', () => {
  expect(redactIdentifiers('Niece Éabha Núñez called'.normalize('NFD'))).toBe(
    'Niece [name] called',
  );
});

test('reads a dose after non-breaking and repeated spaces', () => {
  expect(redactIdentifiers('Mr John Brilinta\u00a090  mg')).toBe('Mr [name] Brilinta\u00a090  mg');
});

test('writes one placeholder for a name between two cues', () => {
  expect(redactIdentifiers('Mrs Priyanka Unrealson (niece)')).toBe('Mrs [name] (niece)');
});
