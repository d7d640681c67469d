import { redactNames } from './redactNames.js';

// In a template, braces enclose each name.
function getInputText(template) {
  return template.replace(/[{}]/g, '');
}

function getExpectedText(template) {
  return template.replace(/\{.*?\}/g, '[name]');
}

test.each([
  'Mr {X Unrealson}',
  'Mr {X. Unrealson} tolerated lunch',
  'Mr {J.R. Unrealson} for CT',
  'Mr {JR Unrealson} for CT',
  'Mrs {Priyanka Unrealson} tolerated lunch',
  'Ms {A Unrealson} seen at 1000',
  'Miss {Oyelaran} BP 120/80',
  'Spoke to Miss {Oyelaran} about the scan',
  'Sir {Tadeusz Unrealson} is asleep',
  'Mr and Mrs {Unrealson} updated',
  'Pillow under Mrs {Unrealson}',
  'Mr {Robert "Bobby" Unrealson} is asleep',
  'Mr {John UNREALSON}, day 2',
  'Mrs {P K Unrealson} settled',
  'Mr {John R. Unrealson} settled',
  'Mrs {Priyanka Rao}, day 2',
  'Mr {Sukhdev Singh Testiwal} for theatre',
])('removes an unlisted name after a title: %s', (template) => {
  expect(redactNames(getInputText(template))).toBe(getExpectedText(template));
});

test.each([
  'Mrs {Foley} is asleep',
  'Mr {Walker} fell',
  'Mrs {Friday} refused lunch',
  'Mr {He} denies pain',
  'mrs {ward} needs the commode',
  'Mr {John Walker}, day 2',
  'daughter {Susan Ward} called',
  'daughter {Precious} called',
  'Mr {John Fleming} tolerated lunch',
  'Mr {Peter Caine} is asleep',
  'Mr {John Brown} is for CT',
  'Ms {Friend} is asleep',
])('removes a name that is also a word: %s', (template) => {
  expect(redactNames(getInputText(template))).toBe(getExpectedText(template));
});

test.each([
  'Mrs {van der Testberg} is asleep',
  'Mr {de la Cruz} for CT',
  'Mrs {Maria de los Santos} for CT',
  'Mr {al-Testani} for CT',
  'son {Tariq bin Testani} called',
  'Mrs {St. Testaire} is asleep',
  "Mr {D'Testa} for CT",
  'Mr {O Testley} for CT',
  'niece {So-yeon} called',
  'niece {Ka’iulani} at bedside',
  'Nephew {Łukasz Żółtest} visiting',
  'Niece {Éabha} will visit',
  'Mrs {Testley-Walker} for CT',
])('removes particles, hyphens, apostrophes and accents with the name: %s', (template) => {
  expect(redactNames(getInputText(template))).toBe(getExpectedText(template));
});

test.each([
  'Niece {Priyanka}',
  'Niece {Priyanka} took the dentures home',
  'Niece {Priyanka} interpreting for now',
  'Niece: {Priyanka}',
  'Niece - {Priyanka Unrealson}',
  'niece ({Priyanka}) has the keys',
  'His niece, {Priyanka}, manages the meds',
  'NOK is {Priyanka}',
  'NOK: niece {Priyanka} [phone]',
  'Emergency contact {P. Unrealson}',
  'Contact: {Priyanka Unrealson}',
  'great-niece {Priyanka} visited',
  'Roommate {Tadeusz} found him',
  'Mother {Priyanka} at bedside',
  'Mum {Priyanka} is expressing',
  'daughter (POA) {Priyanka} updated',
  'Updated niece {Priyanka Unrealson} at 1400',
  'sons {Tadeusz}, {Zbigniew} and {Kacper} visited',
  'Spouse: {Ingeborg}; Son: {Torvald}',
  'Stepson {DeShawn} and his wife {LaToya} visiting',
  'Daughter-in-law {Yesenia} translating',
  'son {Lewis Unrealson} in at 1400',
])('removes an unlisted name after a kinship or contact word: %s', (template) => {
  expect(redactNames(getInputText(template))).toBe(getExpectedText(template));
});

test.each([
  'Goes by {Zuzu}',
  'goes by the name of {Zuzu}',
  'Prefers to be called "{Zuzu}"',
  'has a son called {Tadeusz}',
  'a friend named {Tadeusz} drove her',
  'Mrs {Unrealson} née {Testowska}',
  'Mrs {Unrealson}, known as {Zuzu}',
  'Name: {UNREALSON, PRIYANKA}',
  "niece's name is {priyanka unrealson}",
  'Pt {Priyanka Unrealson} is NPO',
  'likes to go by {Zuzu}',
  'everyone calls her {Zuzu}',
])('removes an unlisted name after a naming phrase: %s', (template) => {
  expect(redactNames(getInputText(template))).toBe(getExpectedText(template));
});

test.each([
  '{Priyanka} (niece) has the keys',
  '{Priyanka Unrealson} (niece/POA) updated',
  '{Priyanka}, his niece, called',
  '{Priyanka} - niece',
  '{Priyanka} is his next of kin',
  "{Priyanka}'s husband called",
  'Spoke with {Priyanka van Testberg}, her niece about rehab',
  "{Éabha O'Testley} (daughter)",
  '{Priyanka} (mother) at bedside',
  '{Unrealson} (Mrs) for CT',
  '{Priyanka Unrealson} DOB [birth date]',
  'Call {Priyanka} on [phone]',
])('removes an unlisted name before its cue: %s', (template) => {
  expect(redactNames(getInputText(template))).toBe(getExpectedText(template));
});

test.each([
  'mr {x unrealson} refused lunch',
  'MR {X UNREALSON} FOR CT',
  'turned mr {unrealson} at 0200',
  'mr {unrealson} bp 120/80',
  'MS {UNREALSON} IS FOR CT',
  'mrs {priyanka unrealson} is asleep',
  'mrs {van der testberg} slept well',
  'mr {ng} denies pain',
  'niece {priyanka} at bedside',
  'NIECE {PRIYANKA} HAS THE KEYS',
  'spoke to niece {priyanka unrealson} about rehab',
  'nok: {priyanka unrealson}',
  '{priyanka} (niece) called',
  '{PRIYANKA} (NIECE) CALLED',
  'spoke with {priyanka} his niece about rehab',
  '{priyanka} his niece visited',
  'lives with his nephew {tadeusz} in a flat',
  'MS. {UNREALSON} UP TO CHAIR',
  'mrs {fleming} bp 120/80',
  'son {vishal} called',
])('removes an unlisted name in lower-case or upper-case text: %s', (template) => {
  expect(redactNames(getInputText(template))).toBe(getExpectedText(template));
});

test.each([
  'Mr {John Unrealson} given aspirin',
  'Mr {John Unrealson} 5 mg morphine given',
  'Mr {John Unrealson} started on heparin',
  'Mr {John Unrealson} due for CT',
  'Mr {John Unrealson} IV resited',
  'daughter {Jane Unrealson} stopped by',
  'Niece {Priyanka} held his hand',
  'Niece {Priyanka} given an update',
  'Gave Mr {John Unrealson} his tablets',
  'Mr {John Unrealson} taken to CT',
  'Turned Mr {John Unrealson} at 0200',
  'Mr {John Unrealson} positive for flu',
  'Niece {Priyanka} available after 1500',
  'Called niece {Priyanka} x2, no answer',
])('removes a name when the words after it describe the person: %s', (template) => {
  expect(redactNames(getInputText(template))).toBe(getExpectedText(template));
});

test.each([
  'Mr {John} Brilinta 90 mg given',
  'Mr {John} Brilinta 90mg',
  'Mr {John} Brilinta tonight',
  'Mr {Unrealson} Brilinta at 0800, NPO after',
  'Mr {John} Brilinta 90 BID',
  'Mr {John} Brilinta given at 0800',
  'Mr {John} Brilinta, held for surgery',
  'Mrs {Mary} Tikosyn was not given',
  'Mrs {Mary} Invanz IV at 1400',
  'Mrs {Mary} Cardene drip at 5',
  'Mrs {Mary} Tresiba (10 units) at 2100',
  'Mr {X} Brilinta held',
  'Pt {Jane} Brilinta due 0800',
  'daughter {Susan} Brilinta is on hold',
  'Name: {Jane} Brilinta 90 mg',
  'mr {john} brilinta ninety milligrams given',
  'MR {JOHN} BRILINTA WAS GIVEN',
  'Mr {John} Brilinta and aspirin given',
  'Mr {John} Brilinta 90 mg aspirin 81 mg given',
  'Mr {John} Brilinta loaded in ED',
  'Mr {John} Cardene @ 5mg/hr',
  'Mr {John} Plasmalyte 1 L bolus',
  'Mr {Peter} Multaq stopped due to QTc',
  'Mr {Peter} Multaq increased to 400 mg',
])(
  'keeps an unlisted drug that a dose, route, form, time or order status follows: %s',
  (template) => {
    expect(redactNames(getInputText(template))).toBe(getExpectedText(template));
  },
);

test.each([
  'Mr {John} Ticagrelor at 0800',
  'Mrs {Mary} Pembrolizumab on Monday',
  'Mrs {Mary} Symbicort at bedside',
  'Mr {John} Hypotensive overnight',
  'Mr {John} Agitated, pulled out IV',
  'Mrs {Mary} Haematuria, urology aware',
  'Mr {Peter} Dobutamine at 5',
  'Mr {Peter} Tacrolimus tonight',
  'Mr {Peter} Citalopram at 2100',
])('keeps an unlisted drug or finding by its affix: %s', (template) => {
  expect(redactNames(getInputText(template))).toBe(getExpectedText(template));
});

test.each([
  'Gave Mr {John} Brilinta at 0800',
  'Gave Mr {John Unrealson} Brilinta.',
  'Told daughter {Susan} Brilinta can cause bleeding',
  'taught wife {Susan} Tresiba today',
])('keeps the object of the verb before the cue: %s', (template) => {
  expect(redactNames(getInputText(template))).toBe(getExpectedText(template));
});

test.each([
  'Mr {Unrealson}-confused overnight',
  'Mr {Unrealson} Jackson Pratt emptied',
  'Mr {John} Foley removed',
  'Mr {John} Will be discharged',
  'Mr {John} Short of breath',
  'Mr {John} C Diff positive',
  'Mr {John} R Femoral line out',
  'Mr {John} CT Thorax today',
  'Mr {Unrealson} Norton 14',
  'Mr {Unrealson} Picco in situ',
  'mr {john} remains npo',
  'mrs {mary} itchy and red',
  'baby {oliver} floppy and blue',
])('keeps other clinical text after a name: %s', (template) => {
  expect(redactNames(getInputText(template))).toBe(getExpectedText(template));
});
