import { createVocabulary } from '../text/vocabulary.js';

const FALL = 'fall|falls|fell|fallen|falling';
const OWNER = 'his|her|their|the|my';
const BE = 'is|was|are|were|has|have|had|feels|felt|looks|became|went|getting|keeps|kept';
const SIDE = 'left|right|l|r|one|1';
const UNABLE = 'unable|cannot|cant|couldnt|wont|difficult|hard';
const FALLING_SUBJECTS =
  'bp|sbp|map|pressure|hr|rate|pulse|sat|sats|spo2|saturation|saturations|temp|temperature|' +
  'fever|sugar|sugars|glucose|bg|bgl|bsl|hb|hgb|hemoglobin|haemoglobin|platelets|creatinine|' +
  'sodium|potassium|k|lactate|troponin|trop|crp|wbc|inr|count|level|levels|output|weight|score|' +
  'dressing|probe|cannula|tube|lead|leads|mask|hair|tears|glass|glasses|phone|tray|cup|pill|tablet|box';
const NON_EVENT_NOUNS =
  'risk|risks|precaution|precautions|prec|precs|prevention|prophylaxis|ppx|education|teaching|' +
  'score|scale|screen|screening|assessment|bundle|band|bracelet|wristband|sign|signage|mat|mats|' +
  'pads|alarm|kit|chart|diary|policy|training|drill|leaflet|clinic|history|hx|disorder|' +
  'disorders|med|meds|medication|medications|threshold|tendency|socks|trolley|cart|contract';

export const OTHER_SENSE = 'otherSense';

/** Event phrases, tagged with the reason that the nurse sees. `otherSense` masks look-alikes. */
export const URGENT_EVENTS = createVocabulary({
  [OTHER_SENSE]: `${FALL} back|right? asleep|apart|behind|short|ill|within|under|below|pregnant|due,
    ${FALL} back? to sleep, ${FALL} in ${OWNER}? blood|urine? ${FALLING_SUBJECTS}, ${FALL} out with,
    ${FALLING_SUBJECTS} ${BE}|continues|continued|started|tends? to|still|slowly? ${FALL},
    rise|rises|rising|spring|summer and|or? ${FALL}, in|next|this|until|early|late the? fall,
    planned|scheduled|booked for the? fall, fall allergies|season|semester|weather,
    fall and|or winter, seize|seized|seizes|seizing up, anti seizure,
    unresponsive to oral|iv|po|prn? tylenol|paracetamol|acetaminophen|ibuprofen|morphine|analgesia,
    unresponsive to * treatment|therapy|medication|medications|meds|antibiotics|fluids|measures,
    unresponsive to laxatives|diuretics|lasix|zofran|antiemetics|steroids|nsaids,
    pain|headache|nausea|fever|cough|constipation|rash|itch|infection ${BE}? unresponsive,
    monitor|screen|touchscreen|pump|button|bell|light|remote|scanner|computer ${BE}? unresponsive,
    lung|lobe|vein|veins|vertebra|arch ${BE}? collapse|collapsed, lobar|basal|vertebral collapse,
    collapsed|collapse of? the? ${SIDE}? lower|upper? lung|lobe|vein|veins|vertebra|disc,
    spastic|quadriplegic|diplegic cp, bleeding time, bled|bleed|bleeding the? iv? line|tubing|air,
    rapid response to, passed out the? meds|trays|medications|snacks|leaflets, choked up,
    choking hazard, subconjunctival|splinter hemorrhage|haemorrhage, menstrual bleeding,
    pill|pills|tablet|dentures|glasses|phone|aid|urine|water ${BE}? found on the? floor,
    found ${OWNER}|a? hearing? pill|pills|tablet|dentures|glasses|phone|aid on the? floor,
    no pulse ox|oximeter|deficit, is|was fitting well|poorly|properly, wants|declines|declined|discussed|about cpr, concern|concerns for|about falls|falling, vt # ml, peep|fio2 # %? vt, blood in ${OWNER}? urine`,
  Fall: `${FALL}, found|discovered * on the? bathroom|bedroom|shower? floor|ground,
    lying|laying|sitting|sat|landed|down|up|was|pt|patient on the? floor|ground, found down,
    slid|slipped|lowered|assisted|eased|dropped|slumped|went * to|onto the? floor|ground,
    slid|slipped|rolled|tumbled|toppled out|off|from of? ${OWNER}? bed|chair|wheelchair|commode|toilet,
    tripped on|over|and, slipped on|in|and, took|had a tumble, fof, head strike, headstrike,
    hit|struck|banged|bumped ${OWNER}? head`,
  'Chest pain': `chest wall? pain|pains|pressure|tightness|discomfort|heaviness|ache|hurts|hurting, cp|c/p,
    chestpain, chest is|was hurting|sore|painful, chest and|/ ${SIDE}? arm|jaw|back|neck|shoulder pain,
    chest ${BE}? very|really? tight|heavy, unstable angina, clutching ${OWNER}? chest,
    pain|pressure|tightness|discomfort|heaviness in|across|to|on|over ${OWNER}? ${SIDE}|central|mid? chest,
    pain|pressure in the? ${SIDE}? side|centre|center|middle of ${OWNER}? chest, sitting on ${OWNER} chest,
    substernal|retrosternal|crushing|anginal|cardiac pain|pressure, c/o|having angina`,
  'Heart attack': `stemi|nstemi, heart attack, acute mi, myocardial infarction, st elevation|elevations`,
  Unresponsive: `unresponsive|unresponsiveness|unresp|nonresponsive|unconscious|obtunded|comatose,
    unrousable|unarousable|unrouseable|stuporous, non|not|barely|minimally responsive|rousable|arousable,
    ${UNABLE} to|be? rouse|arouse|wake|awaken|roused|aroused|woken, not waking|rousing,
    could|can|will|would not be? rouse|arouse|wake|roused|aroused|woken,
    not|no|isnt|wasnt responding|response to voice|pain|painful|verbal|sternal|stimuli|name,
    gcs dropped|down|fell? of|is|to|now? 3|4|5|6|7|8`,
  Collapse: `collapse|collapsed|syncope|syncopal|syncopized|fainted|fainting|blackout|vasovagal,
    pass|passed|passing|passes|blacked|blacking out, lost|lose|losing|loss of? consciousness,
    brief|had|+|positive loc`,
  Bleeding: `bleed|bleeds|bleeding|bled|rebleed|rebleeding|nosebleed|nosebleeds|epistaxis,
    hemorrhage|hemorrhages|hemorrhaging|hemorrhaged|haemorrhage|haemorrhaging|haemorrhaged,
    hematemesis|haematemesis|hemoptysis|haemoptysis|melena|melaena|malaena|hematochezia,
    brbpr|pph|gib|ugib|lgib|mtp|exsanguinating, massive transfusion,
    subdural|epidural|expanding hematoma|haematoma, coffee ground|grounds,
    vomited|vomiting|vomits|cough|coughed|coughing|coughs|spitting|threw|throwing up? some? blood,
    passed|passing|gushing|spurting|pouring|losing large? blood|clots, frank|fresh|bright red? blood,
    soaked|saturated|soaking|covered|filling through? with|in blood, blood soaked|everywhere,
    pool|lot|lots|amount|amounts of? blood, blood pouring|gushing|spurting|pooling,
    bloody|tarry|maroon stool|stools|emesis|vomit|bm|diarrhea|diarrhoea,
    blood in ${OWNER}? stool|stools|vomit|emesis|sputum`,
  Seizure: `seizure|seizures|seizing|seized|seize|siezure|sz|szs|gtc|gtcs|postictal, post ictal,
    convulsion|convulsions|convulsing|convulsed, tonic clonic, grand mal, status epilepticus,
    had|having|has a|another fit, started|is|was|still|found|pt|patient|began|now fitting,
    epileptic|witnessed fit, fitted|fitting|fit for|lasting|lasted|x about? #`,
  'Rapid response': `rapid response|responses, rrt|mert, met call|called|activated|team,
    called|calling|call a met|rapid, rapid called, medical emergency, peri arrest,
    emergency buzzer|bell|button pulled|pressed|activated, pulled|pressed the? emergency`,
  'Cardiac arrest': `code blue|called, called a code, coded|coding|arrested|cpr|rosc|asystole|pulseless,
    cardiac|pea|vf|cardiopulmonary arrest, crash|arrest call|team, in pea, defibrillated,
    chest compressions, compressions started|ongoing, started|starting compressions, no pulse`,
  Arrhythmia: `vt|vf|vtach|vfib|svt|torsades|rvr, v tach|fib, complete heart block,
    ventricular tachycardia|fibrillation, rapid|fast af|afib`,
  'Stroke signs': `code stroke, stroke alert|code|call|symptoms|signs, stroke like, fast|befast positive|+,
    acute|possible|suspected|new|query stroke|cva, having a stroke, signs|symptoms of a? stroke,
    facial|face|mouth ${BE}? droop|drooping|droopy, slurred|slurring|garbled ${OWNER}? speech|words,
    speech ${BE}? now|suddenly? slurred|garbled,
    new|sudden onset? ${SIDE}? side|sided|arm|leg? weakness|aphasia|hemiparesis`,
  Anaphylaxis: `anaphylaxis|anaphylactic|angioedema, severe allergic reaction,
    throat ${BE}? closing|swelling, tongue|lip|lips ${BE}? swelling|swollen, swollen tongue|lips,
    epipen|epi|adrenaline|epinephrine im? given|administered|used`,
  'Respiratory distress': `respiratory|resp distress|arrest|depression, stridor|gasping|agonal,
    acute respiratory|resp failure, stopped|stops|not|isnt|wasnt|barely breathing, apneic|apnoeic,
    ${UNABLE}|struggling|fighting to|for? breathe|breath, bagging|tripoding, blue lips,
    turned|turning|went|going|lips ${BE}? blue, central cyanosis, silent chest,
    airway obstruction|obstructed|compromise|compromised, emergently intubated, self extubated,
    trach|trachy|tracheostomy tube? ${BE}? dislodged|blocked`,
  Choking: `choking|choked|heimlich, abdominal thrusts, back blows`,
  Sepsis: `sepsis alert|call|6|pathway|protocol|bundle|workup|w/u, code sepsis,
    sepsis screen|screening ${BE}? positive|+, suspected|possible|query|severe sepsis, looks|looking septic`,
  Shock: `septic|cardiogenic|hypovolemic|hypovolaemic|hemorrhagic|haemorrhagic|in shock`,
  Overdose: `overdose|overdosed, naloxone|narcan given|administered, gave naloxone|narcan`,
  Hypoglycemia: `severe|symptomatic hypo|hypoglycemia|hypoglycaemia, d50|glucagon given|pushed,
    hypoglycemic|hypoglycaemic episode|event`,
  'Suicide risk': `suicidal, suicide attempt|plan|note, attempted|of|about suicide, self harm|harmed|harming,
    kill|killing|hang|harm|harming himself|herself|themselves|myself|self, wants|wanting to die,
    end|ending|take ${OWNER} own? life, end it all, endorses|endorsing|active|expressing|reports|+ si`,
});

/** Phrases that cancel the event directly before them. `inert` masks a cancelling phrase. */
export const EVENT_SUFFIXES = createVocabulary({
  inert: `alarm sounding|sounded|went, pads soaked|saturated, score 1|2|3|4|5|6|7|8|9|10,
 med|meds|medication given`,
  cancelled: `${NON_EVENT_NOUNS}, and|or|/|& * precautions|risk|prevention|prophylaxis, free,
    action|care|management plan, safety,
    protocol|protocols|measures|interventions is|are? in place, like last, prone, not called|needed|required|indicated,
    unlikely|excluded, ruled out, activity|episodes not|absent, was|is|been ruled out,
    has been ruled out, was|is|were denied|absent|excluded, not seen|noted|observed|present|reported,
    is|are a? common|possible|known side|risk|complication, was|were discussed|explained|reviewed`,
});
