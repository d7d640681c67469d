import { createWordSet } from '../../text/vocabulary.js';

// Dictated text has no capitals, so a list is the only evidence for many names.
export const GIVEN_NAMES = createWordSet(`
  aaron abdul abigail adam adrian agnes ahmed aisha alan albert alex alexander alexandra alfred
  ali alice alicia alison amanda amelia amir amit amy ana andrea andrew andy angela anita ann anna
  anne annie anthony antonio arjun arthur ashley audrey barbara barry beatrice becky ben benjamin
  bernard beth betty beverly bob bobby bonnie brandon brenda brian bridget bruce carl carla carlos
  carmen carol caroline carolyn catherine cathy charles charlie charlotte cheryl chloe chris
  christina christine christopher cindy claire clara colin connie craig cynthia dan daniel
  danielle danny darren dave david debbie deborah debra denise dennis derek diana diane diego
  dolores donald donna doreen doris dorothy doug douglas dylan eddie edith edna edward eileen
  elaine eleanor elena elizabeth ella ellen elsie emily emma eric erin ernest esther ethan ethel
  eugene eva evelyn fatima fiona florence frances francis fred gail gareth gary geoff george
  gerald gladys glenn gloria gordon graham greg gregory hannah harold harriet harry hassan heather
  helen henry howard hugh ian ibrahim imran irene isaac isabel isabella jack jackie jacob
  jacqueline jake james jamie jane janet janice jason jean jeff jeffrey jen jennifer jenny jeremy
  jerry jessica jill jim jimmy joan joanne joe john jonathan jorge jose joseph josh joshua joyce
  juan judith judy julia julie justin karen kate katherine kathleen kathy katie keith kelly ken
  kenneth kevin kim kimberly kyle kylie larry laura lauren lawrence leah leo leonard leslie liam
  lillian lily linda lisa liz lois lori lorraine louis louise lucas lucy luis luke lynn mabel
  maggie malcolm marcus margaret maria marie marilyn marion marjorie martha martin mary matt
  matthew maureen megan mei melissa michael michelle miguel mike mildred miriam mohamed mohammed
  molly monica muhammad nadia nancy naomi natalie nathan neil niamh nicholas nicola nicole nigel
  nina noah nora norma norman oliver olivia omar oscar owen pam pamela patricia patrick paul paula
  pauline pedro peggy pete peter phil philip phyllis priya rachel rahul raj ralph ravi raymond
  rebecca richard rick rita robert roberto robin roger ron ronald rosa rosemary roy russell ruth
  ryan sally sam samantha samuel sandra sara sarah scott sean shane sharon sheila shirley simon
  siobhan sofia sophia sophie stanley stephanie stephen steve steven stuart susan suzanne sylvia
  tammy teresa terry theresa thomas tim timothy tina tobias toby todd tom tommy tony tracy trevor
  tyler valerie vanessa vera veronica victor victoria vincent virginia walter wayne wei wendy
  william yusuf yvonne zoe`);

export const SURNAMES = createWordSet(`
  adams anderson bailey baker bennett campbell carter chan chen clark clarke cohen collins cooper
  cruz davies davis diaz doe edwards evans fernandez flores garcia gomez gonzalez gupta harris
  hernandez hughes hussain johnson jones kaur khan kumar lee lewis li liu lopez martinez miller
  mitchell moore morgan morris nelson nguyen parker patel perez phillips ramirez reed rivera
  roberts robinson rodriguez rogers sanchez shah sharma singh smith stewart sullivan taylor
  thompson torres tran turner wang watson williams wong wright wu yang zhang`);

/** Given names that are also words: "frank blood", "max assist", "will call". */
export const HOMOGRAPH_GIVEN_NAMES = createWordSet(`
  amber april art asa august bill blessing bud charity daisy dawn dean don dot drew earl faith
  felicity frank gene grace grant hazel holly hope iris ivy jan joy june mark max may nick pat
  pearl penny precious ray rob rose ruby sandy sue ted trinity violet will`);

/** Surnames that are also words, but seldom start a clinical phrase. */
export const HOMOGRAPH_SURNAMES = createWordSet(`
  ball banks bell black brown caine church cook field green hall harding hill king manning pratt
  price wells white wood young`);

/** Surnames that often start a clinical phrase: "Foley out", "Short of breath". */
export const CLINICAL_SURNAMES = createWordSet(`
  addison barrett best braden brady bristol cane day english foley french glasgow good graves
  gray grey hand head hickman hodgkin holter house hoyer huntington lewy little long low lynch
  marfan morse parkinson penrose power short small stone strong walker ward waters weeks whipple`);
