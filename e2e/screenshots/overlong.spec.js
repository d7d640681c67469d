import { test } from '../support/screenshotFixtures.js';
import {
  acceptNotice,
  addQuickNote,
  fillField,
  generateReport,
  openActiveShift,
  openPatient,
  openTab,
  pressButton,
} from '../support/steps.js';

const UNDO_TOAST_DURATION_MS = 7000;

const PATIENT_FIELDS = {
  Bed: 'ICU-NORTH-WINDOW-12B',
  'Initials or alias': 'MRS W.M. BY THE DOOR',
  Age: '104',
  Diagnosis: 'Acute hypoxaemic respiratory failure with community-acquired pneumonia and delirium',
  Allergies: 'Penicillin (anaphylaxis), sulfamethoxazole-trimethoprim (rash), latex, contrast',
  'Code status': 'DNR/DNI, non-invasive ventilation and vasopressors allowed',
};

const MEDICATION_FIELDS = {
  Name: 'Piperacillin-tazobactam in sodium chloride 0.9%',
  Dose: '4.5 g in 100 mL over 30 minutes',
  Frequency: 'every 8 hours until cultures are back',
};

async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(page, label, text);
}

test.beforeEach(async ({ page }) => {
  await acceptNotice(page);
  await pressButton(page, 'Settings');
  await page.getByRole('radio', { name: '°F' }).click();
  await pressButton(page, 'Back');
  await pressButton(page, 'Start shift');
  await fillField(page, 'Label (optional)', 'Cardiothoracic step-down, covering north');
  await pressButton(page.getByRole('dialog'), 'Start shift');
  await pressButton(page, 'Add patient');
  await fillFields(page, PATIENT_FIELDS);
  await pressButton(page, 'Save');
  await openPatient(page, PATIENT_FIELDS.Bed);
  await addQuickNote(page, 'BP 208/120 HR 204 temp 104.2 F sats 100 on 15L RR 40 pain 10. Seizure');
  await page.clock.fastForward(UNDO_TOAST_DURATION_MS);
});

test('patient screens', async ({ page, saveScreenshot }) => {
  await saveScreenshot('timeline');
  await openTab(page, 'Vitals');
  await page.getByRole('button', { name: /^\d\d:\d\d\. / }).scrollIntoViewIfNeeded();
  await saveScreenshot('vitals');
  await pressButton(page, 'Edit patient');
  await saveScreenshot('patient-edit');
  await pressButton(page, 'Close');
  await generateReport(page);
  await saveScreenshot('report');
  await pressButton(page, 'Back');
  await pressButton(page, 'Dictate a note');
  await saveScreenshot('recording');
});

test('shift screens', async ({ page, saveScreenshot }) => {
  await openTab(page, 'Meds');
  await pressButton(page, 'Add medication');
  await fillFields(page, MEDICATION_FIELDS);
  await pressButton(page, 'Set Next due to Now');
  await saveScreenshot('medication-edit');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await page.clock.fastForward('10:00');
  await saveScreenshot('patient-list');
  await pressButton(page, 'Back');
  await saveScreenshot('home');
  await openActiveShift(page);
  await pressButton(page, 'Hand off');
  await saveScreenshot('handoff');
  await pressButton(page, 'End shift');
  await saveScreenshot('end-confirmation');
  await pressButton(page, 'End shift');
  await saveScreenshot('past-shift');
  await pressButton(page, 'Start shift');
  await saveScreenshot('carry-over');
});
