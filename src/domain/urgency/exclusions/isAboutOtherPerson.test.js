import { detectUrgentFindings } from '../detectUrgentFindings.js';

describe('a person before the event', () => {
  test.each([
    'Says his carer fell last night',
    'Says his carer fell last night and he needs a new one',
    'Her boss had a heart attack',
    'Husband is in ED with chest pain',
    'Lady in the next bay fell',
    'His wife also fell',
    "Wife can't visit as she had a fall",
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Son has left, his seizures are worse',
    'Walking with carer fell',
    'Carer fell on her',
    'Wife left chest pain started',
    'Her dog pulled on the leash and she fell',
    'Pushed by another patient and fell',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('a bystander', () => {
  test.each([
    'Carer started CPR',
    'Colleague pulled the emergency buzzer',
    'Parents report seizure',
    'Wife upset about the fall',
    'Dad videoed seizure',
    'Family member found her unresponsive',
    'Daughter believes she had a seizure',
    'Wife could not wake him',
    'Wife picked him up off the floor',
    'Son tells me he has chest pain',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('a mother or twin', () => {
  test.each([
    'Her mother is bleeding',
    'Mother had seizures too',
    'His twin died of a cardiac arrest',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Mum bleeding heavily post delivery',
    'Mom is hemorrhaging',
    'Twin B seizing',
    'Maternal hemorrhage',
    'Mum collapsed',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('a person or room after the event', () => {
  test.each([
    'Kept awake by code blue in the next room',
    'Woken by a rapid response down the hall',
    'Seizures run in the family',
    'Heart attack in his grandfather',
    'At a rapid response for another patient',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Pt fell in the next room',
    'Collapsed down the hall',
    'Upset by her fall in the next room',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});
