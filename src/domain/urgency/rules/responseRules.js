const ADMINISTERED = `given|gave|giving|administered|pushed|pushing|received|required|requiring,
  started|starting|commenced|hung|running|repeated, x #, needed a|another|# dose|doses,
  responded|responding to, woke up? after|with`;
const SUMMONED = `called|calling|paged|bleeped|activated|summoned|attended|attending|arrived|here,
  at the? bedside, en route, on the|their way, put out`;

function createDrugRule(reason, subjects) {
  return { reason, subjects, predicates: ADMINISTERED };
}

/** Rules for `findDescribedEvents` about who was called and what was given. */
export const RESPONSE_RULES = [
  {
    reason: 'Rapid response',
    subjects: 'met|code|resus|emergency|pert|airway team, ccot, critical care outreach',
    predicates: SUMMONED,
  },
  { reason: 'Stroke signs', subjects: 'stroke team|reg|registrar|nurse', predicates: SUMMONED },
  {
    reason: 'Rapid response',
    subjects: `dr|doctor|md|reg|registrar|resident|consultant|surgeon|intensivist|provider|sho,
      icu|itu|outreach|anaesthetist|anaesthetics|anesthesia|hospitalist|rt`,
    predicates: `urgently|emergently, fast|crash bleep|bleeped|paged, paged|called|bedside stat,
      stat page|paged|to`,
  },
  {
    reason: 'Rapid response',
    subjects: 'staff assist, emergency|code|panic|duress|arrest alarm|bell|button|buzzer|cord',
    predicates: 'hit|pulled|pressed|pushed|activated|called|rang',
  },
  {
    reason: 'Rapid response',
    subjects: '911|999|000|2222',
    predicates: 'called|dialed|dialled|rang|phoned',
  },
  {
    reason: 'Rapid response',
    subjects: 'crash|code|resus|arrest cart|trolley, aed|defib|defibrillator',
    predicates: 'brought|opened|grabbed|fetched|attached|applied|charged, pads on',
  },
  { reason: 'Rapid response', subjects: 'met|mer criteria', predicates: 'call, in met' },
  {
    reason: 'Arrhythmia',
    subjects: 'shocked|cardioverted',
    predicates: 'j|joules|twice|emergently, x #',
  },
  {
    reason: 'Urgent investigation',
    subjects: 'ecg|ekg|cta, head ct, ct head|brain',
    predicates: 'stat|urgent|emergent',
  },
  {
    reason: 'Respiratory distress',
    subjects: 'nrb|nonrebreather|bvm|ambu, non rebreather|rebreathe, bag valve, jaw thrust',
    predicates: 'put|placed|escalated|switched|applied|required|requiring|ventilated|ventilating',
  },
  {
    reason: 'Respiratory distress',
    subjects: 'intubated|intubate|intubation|reintubated|intubating',
    predicates: 'emergency|emergent|urgent|urgently|preparing|bedside, had to be',
  },
  createDrugRule('Overdose', 'naloxone|narcan|flumazenil|charcoal'),
  createDrugRule('Adrenaline given', 'epipen|epi|adrenaline|epinephrine'),
  createDrugRule('Shock', 'fluid resus|resuscitation, rapid infuser'),
  createDrugRule('Arrhythmia', 'adenosine|atropine, amiodarone|amio bolus'),
  createDrugRule('Chest pain', 'gtn|ntg|nitro|nitroglycerin|anginine'),
  createDrugRule('Seizure', 'diastat|buccolam, buccal|rectal|intranasal|pr midazolam|diazepam'),
  createDrugRule('Hypoglycemia', 'glucagon|glucogel|hypostop, d 50, hypo kit|box, glucose gel'),
  createDrugRule('Bleeding', 'kcentra|octaplex|beriplex|uncrossmatched, o neg|negative'),
  createDrugRule('Stroke signs', 'thrombolysis|tenecteplase|tnk'),
  createDrugRule(
    'Shock',
    'levophed|norepi|norepinephrine|norad|noradrenaline|metaraminol|pressor|pressors|vasopressors',
  ),
];
